import { screen } from '@testing-library/react-native';
import { renderWithProviders } from '../../../../jest/renderWithProviders';
import { AccountContext } from '../../account/useAccount';
import { RankingsScreen } from './RankingsScreen';

jest.mock('../../../api', () => ({
  ...jest.requireActual('../../../api'),
  useListRankingsInfiniteQuery: () => mockQuery,
}));

const items = Array.from({ length: 1000 }, (_, index) => ({
  id: String(index),
  rank: index + 1,
  points: 1000 - index,
  user: {
    id: String(index),
    nickname: `Player ${index}`,
    photo: { listUrl: '/photo/list', detailUrl: '/photo/detail' },
  },
}));
const mockQuery = { currentData: { pages: [{ items }] } };

function renderRankings() {
  const account = { id: 'carmen', role: 'owner', region: { name: 'North' } };
  renderWithProviders(
    <AccountContext value={account}>
      <RankingsScreen />
    </AccountContext>,
  );
}

test('1,000 rows mount only the podium and the first window', () => {
  renderRankings();

  expect(screen.getAllByText(/^Player \d+/)).toHaveLength(13);
});

test('the rows load list-sized photos', () => {
  renderRankings();

  const uris = screen.root
    .findAllByType('Image')
    .map(image => image.props.source.uri);
  expect(new Set(uris)).toEqual(new Set(['http://localhost/photo/list']));
});
