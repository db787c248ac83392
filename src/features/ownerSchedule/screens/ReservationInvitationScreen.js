import {
  useGetReservationInvitationQuery,
  useReplyToReservationMutation,
} from '../../../api';
import {
  Button,
  EmptyState,
  FormFooter,
  Notice,
  QueryState,
  Row,
  Screen,
  ScreenBody,
  ScreenHeader,
  Stack,
} from '../../../components';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { InvitationCard } from '../components/InvitationCard';

const STATUS_NOTICES = {
  pending: {
    tone: 'accent',
    message:
      'The venue booked this for you. Accept to add it to your bookings. Nothing is charged now.',
  },
  accepted: {
    tone: 'success',
    icon: 'check-circle-outline',
    message: "It's now among your bookings.",
  },
  declined: {
    tone: 'neutral',
    message: "You declined, so it isn't linked to your account.",
  },
};

function ReplyButton({ reservationId, accepts, ...props }) {
  const [replyToReservation] = useReplyToReservationMutation();
  const [sendReply, isPending] = useAsyncAction(() =>
    replyToReservation({
      reservationId,
      reservationReply: { accepts },
    }).unwrap(),
  );
  return (
    <Button
      requiresNetwork
      isLoading={isPending}
      onPress={sendReply}
      {...props}
    />
  );
}

function Invitation({ invitation, onOpenBookings }) {
  const { id, status } = invitation;
  return (
    <>
      <ScreenBody>
        <Notice {...STATUS_NOTICES[status]} />
        <InvitationCard invitation={invitation} />
      </ScreenBody>
      <FormFooter>
        {status === 'pending' && (
          <Row>
            <ReplyButton
              accepts={false}
              reservationId={id}
              label="Decline"
              variant="secondary"
            />
            <Stack fill>
              <ReplyButton accepts reservationId={id} label="Accept" />
            </Stack>
          </Row>
        )}
        {status === 'accepted' && (
          <Button label="See my bookings" onPress={onOpenBookings} />
        )}
      </FormFooter>
    </>
  );
}

export function ReservationInvitationScreen({ navigation, route }) {
  const { reservationId } = route.params;
  const query = useGetReservationInvitationQuery({ reservationId });
  return (
    <Screen>
      <ScreenHeader title="Is this booking yours?" />
      <QueryState query={query}>
        {invitation =>
          invitation.nextBooking ? (
            <Invitation
              invitation={invitation}
              onOpenBookings={() => navigation.navigate('Bookings')}
            />
          ) : (
            <EmptyState
              icon="calendar-remove-outline"
              tone="neutral"
              title="Nothing to answer"
              message="This booking has ended or was cancelled."
            />
          )
        }
      </QueryState>
    </Screen>
  );
}
