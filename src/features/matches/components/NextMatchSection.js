import { useNavigation } from '@react-navigation/native';
import { SectionHeader } from '../../../components';
import { AttendanceRow } from '../../matchDay/components/AttendanceRow';
import { useNextMatch } from '../useNextMatch';
import { MatchCard } from './MatchCard';

export function NextMatchSection() {
  const navigation = useNavigation();
  const { match } = useNextMatch();
  if (!match) {
    return null;
  }
  return (
    <>
      <SectionHeader
        title="Next match"
        icon="calendar-check"
        actionLabel="See all"
        onAction={() => navigation.navigate('Matches')}
      />
      <MatchCard match={match}>
        <AttendanceRow matchId={match.id} />
      </MatchCard>
    </>
  );
}
