import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ActionTile, Row } from '../../../components';
import { useCostSplit } from '../../costSharing/useCostSplit';
import { MatchInviteSheet } from '../../matchDay/components/MatchInviteSheet';
import { useAttendance } from '../../matchDay/useAttendance';
import { useBookingMatch } from '../../matches/useBookingMatch';
import { CalendarSheet } from '../../rebooking/components/CalendarSheet';

function MatchTiles({ match }) {
  const navigation = useNavigation();
  const [openSheet, setOpenSheet] = useState(null);
  const attendance = useAttendance(match.id);
  const { split } = useCostSplit(match.id);
  return (
    <>
      <Row align="stretch">
        {attendance?.canInvite && (
          <ActionTile
            icon="account-multiple-plus"
            label="Invite"
            onPress={() => setOpenSheet('invite')}
          />
        )}
        {split && (
          <ActionTile
            icon="call-split"
            label={split.isBooker ? 'Split cost' : 'My share'}
            onPress={() =>
              navigation.navigate('CostSplit', { matchId: match.id })
            }
          />
        )}
        <ActionTile
          icon="calendar-plus"
          label="Calendar"
          onPress={() => setOpenSheet('calendar')}
        />
      </Row>
      <CalendarSheet
        match={match}
        isVisible={openSheet === 'calendar'}
        onClose={() => setOpenSheet(null)}
      />
      <MatchInviteSheet
        match={match}
        isVisible={openSheet === 'invite'}
        onClose={() => setOpenSheet(null)}
      />
    </>
  );
}

/** What to do next with a booking whose match is still to come. */
export function ReceiptTiles({ booking }) {
  const match = useBookingMatch(booking);
  return match && match.status === 'scheduled' ? (
    <MatchTiles match={match} />
  ) : null;
}
