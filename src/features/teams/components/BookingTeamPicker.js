import {
  listPageItems,
  useCreateBookingMutation,
  useListMyTeamsInfiniteQuery,
} from '../../../api';
import { Card, ChipGroup, Stack, Text } from '../../../components';
import { useAsyncAction } from '../../../hooks/useAsyncAction';

/** Chooses the team of a checkout hold. Renders nothing for a player without a team. */
export function BookingTeamPicker({ booking }) {
  const teams = listPageItems(useListMyTeamsInfiniteQuery({ limit: 100 }).data);
  const [createBooking, update] = useCreateBookingMutation();
  // A repeated request for one's own hold changes only its team.
  const [chooseTeam] = useAsyncAction(teamId => {
    const { field, start, end } = booking;
    return createBooking({
      bookingRequest: { fieldId: field.id, start, end, teamId },
    }).unwrap();
  });

  if (teams.length === 0 || !booking.holdSecondsLeft) {
    return null;
  }
  const selectedTeamId = (
    update.isLoading || update.isSuccess
      ? update.originalArgs.bookingRequest
      : booking
  ).teamId;
  return (
    <Card>
      <Stack>
        <Text variant="row">Who's playing?</Text>
        <Text variant="detail" color="muted">
          {selectedTeamId
            ? 'The whole team sees the match once you have paid.'
            : 'Choose a team to put its players in the line-up.'}
        </Text>
      </Stack>
      <ChipGroup
        label="Book for"
        options={[
          { value: null, label: 'No team' },
          ...teams.map(({ id, name }) => ({ value: id, label: name })),
        ]}
        value={selectedTeamId}
        onChange={chooseTeam}
      />
    </Card>
  );
}
