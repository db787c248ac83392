/** Defines an infinite query for an operation that returns `{items, nextCursor}`. */
export function definePaginatedQuery(pathTemplate, tags) {
  return {
    infiniteQueryOptions: {
      initialPageParam: null,
      getNextPageParam: lastPage => lastPage.nextCursor,
    },
    query: ({ queryArg, pageParam }) => {
      const params = { ...queryArg, cursor: pageParam };
      const url = pathTemplate.replace(/{(\w+)}/g, (_, name) => {
        delete params[name];
        return encodeURIComponent(queryArg[name]);
      });
      return { url, params };
    },
    providesTags: tags,
  };
}

export const listPageItems = data =>
  data?.pages.flatMap(page => page.items) ?? [];
