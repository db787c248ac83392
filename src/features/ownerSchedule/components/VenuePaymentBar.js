import { useState } from 'react';
import { useRecordVenuePaymentMutation } from '../../../api';
import {
  ActionBar,
  BottomSheet,
  Button,
  FormTextField,
  Notice,
  SubmitButton,
} from '../../../components';
import { useApiForm } from '../../../hooks/useApiForm';
import { formatMoney, formatMoneyInput } from '../../../utils/money';

export function VenuePaymentBar({ booking: { id, balance, currency } }) {
  const [isOpen, setIsOpen] = useState(false);
  const [recordPayment] = useRecordVenuePaymentMutation();
  const form = useApiForm({
    defaultValues: { amount: '', expectedBalance: balance },
    onSubmit: async venuePaymentRequest => {
      await recordPayment({ bookingId: id, venuePaymentRequest }).unwrap();
      setIsOpen(false);
    },
  });

  function openSheet() {
    const amount = formatMoneyInput(balance, currency);
    form.reset({ amount, expectedBalance: balance });
    setIsOpen(true);
  }

  return (
    <>
      {balance > 0 && (
        <ActionBar caption="Due" value={formatMoney(balance, currency)}>
          <Button requiresNetwork label="Mark paid" onPress={openSheet} />
        </ActionBar>
      )}
      <BottomSheet
        title="Paid at the venue"
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
        footer={
          <>
            <Notice message={form.formError} />
            <SubmitButton form={form} label="Record payment" />
          </>
        }
      >
        <FormTextField
          form={form}
          name="amount"
          label={`Amount in ${currency}`}
          hint="Cash or card that you took yourself. You can undo it later."
          keyboardType="decimal-pad"
          selectTextOnFocus
          maxLength={30}
        />
      </BottomSheet>
    </>
  );
}
