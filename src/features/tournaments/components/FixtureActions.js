import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { usePostponeFixtureMutation } from '../../../api';
import { ConfirmSheet, ListRow, RowCard } from '../../../components';
import { WalkoverSheet } from './WalkoverSheet';

const RESULT_ACTION_TITLES = {
  none: 'Enter the result',
  reported: 'Check and confirm the result',
  disputed: 'Settle the dispute',
  confirmed: 'Correct the result',
};

/** The organiser's actions on a fixture with two teams. */
export function FixtureActions({ match, today }) {
  const navigation = useNavigation();
  const [postponeFixture] = usePostponeFixtureMutation();
  const [visibleSheet, setVisibleSheet] = useState(null);
  const closeSheet = () => setVisibleSheet(null);
  const resultTitle = RESULT_ACTION_TITLES[match.resultStatus];
  const isScheduled = match.status !== 'unscheduled';
  const hasResult = match.resultStatus !== 'none';
  return (
    <>
      <RowCard title="Organiser">
        {match.status === 'finished' && (
          <ListRow
            icon="scoreboard-outline"
            title={resultTitle}
            onPress={() =>
              navigation.navigate('FixtureResult', {
                matchId: match.id,
                title: resultTitle,
              })
            }
          />
        )}
        {!(hasResult && isScheduled) && (
          <ListRow
            icon="calendar-edit"
            title={isScheduled ? 'Change time or venue' : 'Set time and venue'}
            subtitle={hasResult && 'This takes back the walkover.'}
            onPress={() =>
              navigation.navigate('FixtureSchedule', { match, today })
            }
          />
        )}
        {isScheduled && !hasResult && (
          <ListRow
            icon="calendar-remove-outline"
            title="Postpone"
            onPress={() => setVisibleSheet('postponement')}
          />
        )}
        <ListRow
          icon="account-off-outline"
          title="Walkover"
          onPress={() => setVisibleSheet('walkover')}
        />
      </RowCard>
      <ConfirmSheet
        isVisible={visibleSheet === 'postponement'}
        title="Postpone this match?"
        message="It loses its date, a reserved slot becomes free, and both teams are told."
        confirmLabel="Postpone match"
        onConfirm={() => postponeFixture({ matchId: match.id }).unwrap()}
        onClose={closeSheet}
      />
      <WalkoverSheet
        match={match}
        isVisible={visibleSheet === 'walkover'}
        onClose={closeSheet}
      />
    </>
  );
}
