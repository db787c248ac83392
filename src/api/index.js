import './enhanceEndpoints';

export { getErrorMessage } from './baseQuery';
export { listPageItems } from './definePaginatedQuery';
export * from './generated/endpoints';
