import { getStateFromPath } from '@react-navigation/native';
import { readSources } from '../../jest/readSources';
import { linking } from '../navigation/linking';

// A path that is assigned to a `link`, returned by a function, or passed to an app link page.
const LINK_PATTERN =
  /(?:link(?: ?= ?| or )|return |\.html",\s+)f?"(\/\w[^"?]*)/gi;

const serverSource = readSources(
  'server/kickslot',
  file => file.endsWith('.py') && !file.startsWith('backoffice'),
);
const links = Array.from(serverSource.matchAll(LINK_PATTERN), ([, link]) =>
  link.replace(/{.*?}/g, 'id'),
);

test('the pattern finds each form of link', () => {
  expect(links).toEqual(
    expect.arrayContaining(['/chats/id', '/matches/id', '/join/id']),
  );
});

test('every link in the server source has a route', () => {
  expect(links.filter(link => !getStateFromPath(link, linking.config))).toEqual(
    [],
  );
});
