import { useState } from 'react';
import { ListRow } from '../../../components';
import { CalendarSheet } from './CalendarSheet';

/** Renders nothing unless `match` is scheduled and has not started. */
export function MatchCalendarRow({ match }) {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  if (match.status !== 'scheduled') {
    return null;
  }
  return (
    <>
      <ListRow
        icon="calendar-plus"
        title="Add to calendar"
        aria-label="Add to calendar"
        onPress={() => setIsSheetVisible(true)}
      />
      <CalendarSheet
        matchId={match.id}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
