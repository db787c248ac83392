import { useState } from 'react';
import { ListRow } from '../../../components';
import { CalendarSheet, getCalendarTitle } from './CalendarSheet';

/** Renders nothing unless `match` has a time, and is still to start or cancelled. */
export function MatchCalendarRow({ match }) {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const title = getCalendarTitle(match.status);
  if (!title || !match.start) {
    return null;
  }
  return (
    <>
      <ListRow
        icon="calendar-plus"
        title={title}
        aria-label={title}
        onPress={() => setIsSheetVisible(true)}
      />
      <CalendarSheet
        match={match}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
