import {
  useCreateSlotAlertMutation,
  useDeleteSlotAlertMutation,
} from '../../../api';
import { ConfirmSheet, ListRow, RowCard } from '../../../components';
import { formatPeriod } from '../../../utils/time';
import { formatFieldName } from '../../fields/fieldLabels';

const TITLES_BY_STATUS = {
  held: 'This time is on hold',
  booked: 'This time is booked',
};

/** Creates an alert for `slot`, or deletes its existing `alert`. */
export function SlotAlertSheet({ field, slot, alert, isVisible, onClose }) {
  const [createAlert] = useCreateSlotAlertMutation();
  const [deleteAlert] = useDeleteSlotAlertMutation();
  if (!slot) {
    return null;
  }
  const slotAlertRequest = { fieldId: field.id, start: slot.start };
  const actionProps = alert
    ? {
        title: 'Your alert is on',
        confirmLabel: 'Turn off the alert',
        cancelLabel: 'Keep it',
        isDestructive: true,
        onConfirm: () => deleteAlert({ alertId: alert.id }).unwrap(),
      }
    : {
        title: TITLES_BY_STATUS[slot.status],
        confirmLabel: 'Tell me if it frees up',
        onConfirm: () => createAlert({ slotAlertRequest }).unwrap(),
      };
  return (
    <ConfirmSheet
      {...actionProps}
      message="We'll notify you once if it frees up before it starts. Whoever books first gets it."
      isVisible={isVisible}
      onClose={onClose}
    >
      <RowCard>
        <ListRow
          icon={alert ? 'bell-ring' : 'bell-outline'}
          title={formatPeriod(slot)}
          subtitle={formatFieldName(field)}
        />
      </RowCard>
    </ConfirmSheet>
  );
}
