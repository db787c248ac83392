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
  hasCashAction,
  listCurrentShares,
  summarizeSplit,
} from '../shareLabels';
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

function BookerAmounts({ split }) {
  const { ownShare, balance, currency } = split;
  const { outstandingAmount, paidAmount, cashAmount } = ownShare;
  return (
    <>
      <AmountRow
        label="Your share"
        amount={ownShare.amount}
        currency={currency}
      />
      {paidAmount > 0 && (
        <AmountRow
          label="You have paid"
          amount={paidAmount}
          currency={currency}
        />
      )}
      {cashAmount !== 0 && (
        <AmountRow
          label={cashAmount < 0 ? 'Cash you received' : 'Cash you gave back'}
          amount={Math.abs(cashAmount)}
          currency={currency}
        />
      )}
      {outstandingAmount !== 0 && (
        <AmountRow
          label={
            outstandingAmount < 0
              ? 'Still to come back to you'
              : 'Still for you to pay'
          }
          amount={Math.abs(outstandingAmount)}
          currency={currency}
        />
      )}
      <AmountRow
        label="Left on the booking"
        amount={balance}
        currency={currency}
      />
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
      {!split.isCancelled && (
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
          <BookerAmounts split={split} />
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
    </>
  );
}
