import { createApi } from '@reduxjs/toolkit/query/react';
import { baseQuery } from './baseQuery';

/** A query provides its operation's OpenAPI tags, and a mutation invalidates its own. */
export const baseApi = createApi({
  baseQuery,
  refetchOnMountOrArgChange: true,
  endpoints: () => ({}),
});
