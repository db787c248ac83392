import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useGetMatchVacancyQuery } from '../../../api';
import { ListRow, Pill, RowCard } from '../../../components';
import { formatCount } from '../../../utils/text';
import {
  CostSplitRow,
  hasSplitToShow,
} from '../../costSharing/components/CostSplitRow';
import { useCostSplit } from '../../costSharing/useCostSplit';
import { describeOpenings, listRequests } from '../matchDayLabels';
import { useAttendance } from '../useAttendance';
import { AttendanceCard } from './AttendanceCard';
import { MatchInviteSheet } from './MatchInviteSheet';

function InviteRow({ match }) {
  const [isInviting, setIsInviting] = useState(false);
  return (
    <>
      <ListRow
        icon="account-multiple-plus"
        title="Invite friends"
        subtitle="Send a link to this match"
        onPress={() => setIsInviting(true)}
      />
      <MatchInviteSheet
        match={match}
        isVisible={isInviting}
        onClose={() => setIsInviting(false)}
      />
    </>
  );
}

function GuestsRow({ matchId, vacancy }) {
  const navigation = useNavigation();
  if (!vacancy) {
    return (
      <ListRow
        icon="account-search"
        title="Find guest players"
        subtitle="Fill places with players nearby"
        onPress={() => navigation.navigate('VacancyForm', { matchId })}
      />
    );
  }
  const pendingCount = listRequests(vacancy, 'pending').length;
  return (
    <ListRow
      icon="account-search"
      title="Guest players"
      subtitle={describeOpenings(vacancy)}
      trailing={
        pendingCount > 0 ? (
          <Pill tone="warning" label={formatCount(pendingCount, 'request')} />
        ) : undefined
      }
      onPress={() => navigation.navigate('Vacancy', { vacancyId: vacancy.id })}
    />
  );
}

/** The Match screen's reply buttons, and its links to invitations, guests and shares. */
export function MatchDaySection({ match }) {
  const matchId = match.id;
  const attendance = useAttendance(matchId);
  const { split } = useCostSplit(matchId);
  const { vacancy, defaults } =
    useGetMatchVacancyQuery({ matchId }).currentData ?? {};
  const hasGuestsRow = Boolean(defaults || (vacancy && attendance?.canReply));
  const hasSplitRow = hasSplitToShow(split);
  return (
    <>
      {attendance?.canReply && (
        <AttendanceCard matchId={matchId} attendance={attendance} />
      )}
      {(attendance?.canInvite || hasGuestsRow || hasSplitRow) && (
        <RowCard>
          {attendance?.canInvite && <InviteRow match={match} />}
          {hasGuestsRow && <GuestsRow matchId={matchId} vacancy={vacancy} />}
          {hasSplitRow && <CostSplitRow matchId={matchId} split={split} />}
        </RowCard>
      )}
    </>
  );
}
