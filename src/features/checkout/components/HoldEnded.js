import {
  Button,
  EmptyState,
  FormFooter,
  ScreenBody,
} from '../../../components';

const EXPIRED_STATE = {
  icon: 'timer-off-outline',
  title: 'Your hold has ended',
  message: 'The slot was released. Hold it again if it is still free.',
  canRetry: true,
};

const STATES_BY_RELEASE_REASON = {
  payment_rejected: {
    icon: 'credit-card-off-outline',
    tone: 'error',
    title: 'Payment declined',
    message:
      "You weren't charged, and the slot was released. Try again with another card.",
    canRetry: true,
  },
  slot_taken: {
    icon: 'calendar-remove-outline',
    title: 'That slot was just taken',
    message: "Someone else paid first. You weren't charged.",
  },
  cancelled_by_owner: {
    icon: 'calendar-remove-outline',
    title: 'The venue closed this slot',
    message: "You weren't charged.",
  },
};

export function HoldEnded({ releaseReason, onRetry, onPickTime }) {
  const { canRetry, ...state } =
    STATES_BY_RELEASE_REASON[releaseReason] ?? EXPIRED_STATE;
  return (
    <>
      <ScreenBody>
        <EmptyState tone="warning" {...state} />
      </ScreenBody>
      <FormFooter>
        {canRetry && (
          <Button requiresNetwork label="Try again" onPress={onRetry} />
        )}
        <Button
          variant={canRetry ? 'secondary' : 'primary'}
          label="Pick another time"
          onPress={onPickTime}
        />
      </FormFooter>
    </>
  );
}
