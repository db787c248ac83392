import { useNavigation } from '@react-navigation/native';
import { SectionHeader, Stack } from '../../../components';
import { hasTwoTeams } from '../../matches/matchLabels';
import { suggestRoundDate } from '../roundDates';
import { FixtureCard } from './FixtureCard';

const needsSchedule = ({ match }) =>
  match.status === 'unscheduled' &&
  match.resultStatus === 'none' &&
  hasTwoTeams(match);

/** `fixtures[index]`, under its round's header if it is the round's first. */
export function FixtureListItem({ tournament, fixtures, index }) {
  const navigation = useNavigation();
  const { roundNumber, roundName } = fixtures[index];
  const isFirstOfRound = fixtures[index - 1]?.roundNumber !== roundNumber;
  const canSchedule =
    tournament.canOrganise &&
    fixtures.some(
      fixture => fixture.roundNumber === roundNumber && needsSchedule(fixture),
    );
  const openSchedule = () =>
    navigation.navigate('RoundSchedule', {
      tournament,
      roundNumber,
      roundName,
      suggestedDate: suggestRoundDate(fixtures, roundNumber, tournament.today),
    });
  return (
    <Stack gap="sm">
      {isFirstOfRound && (
        <SectionHeader
          title={roundName}
          actionLabel="Schedule"
          onAction={canSchedule ? openSchedule : undefined}
        />
      )}
      <FixtureCard tournament={tournament} fixture={fixtures[index]} />
    </Stack>
  );
}
