import { readSources } from '../../jest/readSources';
import schema from '../../server/openapi.json';

const appSource = readSources(
  'src',
  file => file.endsWith('.js') && !/^api\b|\.test\.js$/.test(file),
);

function hasCaller(operationId) {
  const name = operationId.replaceAll('_', '');
  return new RegExp(
    `\\b(use(Lazy)?${name}(Query|InfiniteQuery|Mutation)|endpoints\\.${name})\\b`,
    'i',
  ).test(appSource);
}

// The routes for processors, calendars, probes and browsers are not in the OpenAPI file.
test('the app calls every operation of the OpenAPI file', () => {
  const operationIds = Object.values(schema.paths)
    .flatMap(Object.values)
    .map(({ operationId }) => operationId);

  expect(operationIds.filter(id => !hasCaller(id))).toEqual([]);
});
