import { useNavigation } from '@react-navigation/native';
import { useGetMatchCalendarLinksQuery } from '../../../api';
import {
  BottomSheet,
  Card,
  ListRow,
  QueryState,
  Text,
} from '../../../components';
import { CalendarAppRows } from './CalendarAppRows';

function MatchLinks({ matchId }) {
  const query = useGetMatchCalendarLinksQuery({ matchId });
  return (
    <QueryState query={query}>
      {({ fileUrl, googleUrl }) => (
        <CalendarAppRows icalendarUrl={fileUrl} googleUrl={googleUrl} />
      )}
    </QueryState>
  );
}

/** The links expire, so they load each time the sheet opens. */
export function CalendarSheet({ matchId, isVisible, onClose }) {
  const navigation = useNavigation();

  function openSubscription() {
    onClose();
    navigation.navigate('CalendarSubscription');
  }

  return (
    <BottomSheet
      title="Add to calendar"
      isVisible={isVisible}
      onClose={onClose}
    >
      <Text variant="caption" color="muted">
        Just this match
      </Text>
      <MatchLinks matchId={matchId} />
      <Card isHighlighted onPress={openSubscription}>
        <ListRow
          icon="calendar-sync"
          title="Subscribe to all my matches"
          subtitle="Moves and cancellations then update by themselves"
        />
      </Card>
    </BottomSheet>
  );
}
