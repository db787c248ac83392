import { useNavigation } from '@react-navigation/native';
import { useGetMatchCalendarLinksQuery } from '../../../api';
import {
  BottomSheet,
  LinkCard,
  QueryState,
  RowCard,
  RowSkeleton,
  Stack,
  Text,
} from '../../../components';
import { CalendarAppRows } from './CalendarAppRows';

const SHEET_TEXTS = {
  scheduled: {
    title: 'Add to calendar',
    hint: 'If the match moves, add it again to update the event. In Google Calendar, edit the event yourself.',
  },
  cancelled: {
    title: 'Update my calendar',
    hint: 'If you added this match, open it again to mark the same event as cancelled. In Google Calendar, delete it there instead.',
  },
};

export const getCalendarTitle = status => SHEET_TEXTS[status]?.title;

/** Google's event form has no UID or STATUS, so it cannot cancel an event. */
function MatchLinks({ match }) {
  const query = useGetMatchCalendarLinksQuery({ matchId: match.id });
  return (
    <QueryState query={query} skeleton={<RowSkeleton count={2} />}>
      {({ fileUrl, googleUrl }) => (
        <RowCard>
          <CalendarAppRows
            icalendarUrl={fileUrl}
            googleUrl={match.status === 'cancelled' ? undefined : googleUrl}
          />
        </RowCard>
      )}
    </QueryState>
  );
}

/** The links expire, so they load each time the sheet opens. */
export function CalendarSheet({ match, isVisible, onClose }) {
  const navigation = useNavigation();
  const { title, hint } = SHEET_TEXTS[match.status];

  function openSubscription() {
    onClose();
    navigation.navigate('CalendarSubscription');
  }

  return (
    <BottomSheet title={title} isVisible={isVisible} onClose={onClose}>
      <Stack gap="sm">
        <Text variant="caption" color="muted">
          Just this match
        </Text>
        <MatchLinks match={match} />
        <Text variant="detail" color="muted">
          {hint}
        </Text>
      </Stack>
      <LinkCard
        icon="calendar-sync"
        title="Subscribe to all my matches"
        subtitle="Moves and cancellations then update by themselves"
        onPress={openSubscription}
      />
    </BottomSheet>
  );
}
