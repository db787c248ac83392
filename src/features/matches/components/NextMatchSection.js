import { useNavigation } from '@react-navigation/native';
import { SectionHeader } from '../../../components';
import { AttendanceRow } from '../../matchDay/components/AttendanceRow';
import { MatchCard } from './MatchCard';

export function NextMatchSection({ match, attendance }) {
  const navigation = useNavigation();
  return (
    <>
      <SectionHeader
        title="Next match"
        icon="calendar-check"
        actionLabel="See all"
        onAction={() => navigation.navigate('Matches')}
      />
      <MatchCard match={match}>
        <AttendanceRow matchId={match.id} attendance={attendance} />
      </MatchCard>
    </>
  );
}
