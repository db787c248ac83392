import { useDispatch } from 'react-redux';
import { useSendShareReminderMutation } from '../../../api';
import {
  AmountRow,
  Button,
  Card,
  ListRow,
  SectionHeader,
  Text,
} from '../../../components';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { showToast } from '../../../store/toastSlice';
import { formatDateTime } from '../../../utils/time';
import {
  countPaidShares,
  getAmountToReturn,
  hasCashAction,
  listCurrentShares,
  summarizeSplit,
} from '../shareLabels';
import { BookerShare } from './BookerShare';
import { ShareList } from './ShareList';
import { SplitHeader } from './SplitHeader';

function ReminderButton({ matchId, split }) {
  const dispatch = useDispatch();
  const [sendShareReminder] = useSendShareReminderMutation();
  const [sendReminder, isSending] = useAsyncAction(async () => {
    await sendShareReminder({ matchId }).unwrap();
    dispatch(showToast("Reminder sent to everyone who hasn't paid."));
  });
  return (
    <>
      <Button
        isCompact
        requiresNetwork
        variant="secondary"
        icon="bell-ring-outline"
        label={split.canRemind ? 'Send a reminder' : 'Reminder sent'}
        isDisabled={!split.canRemind}
        isLoading={isSending}
        onPress={sendReminder}
      />
      {split.nextReminderAt && (
        <Text variant="detail" color="muted" align="center">
          One a day. You can send the next from{' '}
          {formatDateTime(split.nextReminderAt)}.
        </Text>
      )}
    </>
  );
}

/** The booker's view of a requested split. */
export function SplitProgress({ matchId, split, onSplitAgain }) {
  const shares = listCurrentShares(split);
  const hasDebtor = split.shares.some(share => share.outstandingAmount > 0);
  const hasProgress = !split.isCancelled && shares.length > 0;
  return (
    <>
      {split.isCancelled ? (
        <SplitHeader
          split={split}
          caption="Left to give back"
          amount={getAmountToReturn(split)}
        />
      ) : (
        <SplitHeader
          split={split}
          caption={split.isHalf ? "Your team's half" : 'Total'}
          amount={split.amount}
          progress={
            hasProgress && {
              value: countPaidShares(shares),
              max: shares.length,
              label: summarizeSplit(split),
            }
          }
        >
          <AmountRow
            label="Left on the booking"
            amount={split.balance}
            currency={split.currency}
          />
          {hasDebtor && <ReminderButton matchId={matchId} split={split} />}
        </SplitHeader>
      )}
      {split.proposal.length > 0 && (
        <Card isHighlighted>
          <ListRow
            icon="account-switch"
            title="The line-up has changed"
            subtitle="Split again among those who are in now"
            onPress={onSplitAgain}
          />
        </Card>
      )}
      {split.shares.length > 0 && (
        <>
          <SectionHeader icon="account-cash" title="Who has paid" />
          {split.shares.some(hasCashAction) && (
            <Text variant="detail" color="muted">
              Tap a player to record cash.
            </Text>
          )}
          <ShareList matchId={matchId} split={split} />
        </>
      )}
      {!split.isCancelled && <BookerShare split={split} />}
    </>
  );
}
