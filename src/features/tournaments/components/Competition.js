import { useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  listPageItems,
  useListTournamentFixturesInfiniteQuery,
} from '../../../api';
import {
  EmptyState,
  OverlayHeader,
  PaginatedList,
  Stack,
  Tabs,
  usePhotoScroll,
} from '../../../components';
import { useSavedQuery } from '../../../hooks/useSavedQuery';
import { spacing } from '../../../theme';
import { FinishFooter } from './FinishFooter';
import { FixtureListItem } from './FixtureListItem';
import { Leaders } from './Leaders';
import { Overview } from './Overview';
import { CoverActions, TournamentCover } from './TournamentCover';

const NO_PAGES = { pages: [] };
const EMPTY_FIXTURE_STATES = {
  pending: {
    icon: 'calendar-check-outline',
    title: 'No matches left',
    message: 'Every match has been played. See them under Results.',
  },
  played: {
    icon: 'scoreboard-outline',
    title: 'No results yet',
    message: 'A result appears here once it is confirmed.',
  },
};

const getTabOptions = ({ format, status }) =>
  [
    { value: 'overview', label: format === 'league' ? 'Table' : 'Bracket' },
    status === 'running' && { value: 'pending', label: 'Fixtures' },
    { value: 'played', label: 'Results' },
    { value: 'leaders', label: 'Scorers' },
  ].filter(Boolean);

/** A started tournament. One list serves every tab, so the cover stays mounted. */
export function Competition({ tournament, query }) {
  // Finishing returns to the overview, which the celebration links to.
  const [selectedTabs, setSelectedTabs] = useState({});
  const tab = selectedTabs[tournament.status] ?? 'overview';
  const { isScrolled, scrollProps } = usePhotoScroll();
  const isFixtureTab = tab in EMPTY_FIXTURE_STATES;
  const fixturesQuery = useSavedQuery(
    `tournament:${tournament.id}:${tab}`,
    useListTournamentFixturesInfiniteQuery(
      { tournamentId: tournament.id, group: tab },
      { skip: !isFixtureTab },
    ),
  );
  const fixtures = listPageItems(fixturesQuery.currentData);

  function renderContent() {
    if (isFixtureTab) {
      return <EmptyState {...EMPTY_FIXTURE_STATES[tab]} />;
    }
    const Content = tab === 'overview' ? Overview : Leaders;
    return <Content tournament={tournament} />;
  }

  return (
    <>
      <Stack fill>
        <PaginatedList
          {...scrollProps}
          query={
            isFixtureTab ? fixturesQuery : { ...query, currentData: NO_PAGES }
          }
          keyExtractor={fixture => fixture.match.id}
          header={
            <Stack gap="xs">
              <Stack style={styles.cover}>
                <TournamentCover tournament={tournament} />
              </Stack>
              <Tabs
                options={getTabOptions(tournament)}
                value={tab}
                onChange={value =>
                  setSelectedTabs({ [tournament.status]: value })
                }
              />
            </Stack>
          }
          renderItem={(fixture, index) => (
            <FixtureListItem
              tournament={tournament}
              fixtures={fixtures}
              index={index}
            />
          )}
          empty={renderContent()}
        />
        <OverlayHeader title={isScrolled ? tournament.name : undefined}>
          <CoverActions tournament={tournament} />
        </OverlayHeader>
      </Stack>
      <FinishFooter tournament={tournament} />
    </>
  );
}

const styles = StyleSheet.create({ cover: { marginHorizontal: -spacing.lg } });
