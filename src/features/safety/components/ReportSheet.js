import { useDispatch } from 'react-redux';
import { useCreateReportMutation } from '../../../api';
import {
  BottomSheet,
  ChipGroup,
  FormField,
  FormTextField,
  Notice,
  SubmitButton,
  Text,
} from '../../../components';
import { useApiForm } from '../../../hooks/useApiForm';
import { showToast } from '../../../store/toastSlice';

const REASON_OPTIONS = [
  { value: 'harassment', label: 'Harassment' },
  { value: 'hate', label: 'Hate speech' },
  { value: 'inappropriate', label: 'Sexual or violent' },
  { value: 'spam', label: 'Spam or scam' },
  { value: 'impersonation', label: 'Impersonation' },
  { value: 'other', label: 'Something else' },
];

/** @param {{targetKind: 'message'|'player'|'team'|'banner', targetId: string}} props */
export function ReportSheet({ targetKind, targetId, isVisible, onClose }) {
  const dispatch = useDispatch();
  const [createReport] = useCreateReportMutation();
  const form = useApiForm({
    defaultValues: { reason: null, note: '' },
    onSubmit: async values => {
      const reportRequest = { targetKind, targetId, ...values };
      await createReport({ reportRequest }).unwrap();
      onClose();
      form.reset();
      dispatch(showToast('Thanks. Our team will review your report.'));
    },
  });
  const reason = form.watch('reason');
  return (
    <BottomSheet
      title={`Report this ${targetKind}`}
      isVisible={isVisible}
      onClose={onClose}
      footer={
        <>
          <Notice message={form.formError} />
          <SubmitButton form={form} label="Send report" isDisabled={!reason} />
        </>
      }
    >
      <Text color="muted">Only Kickslot's team sees who sent a report.</Text>
      <FormField form={form} name="reason" label="What's wrong?">
        {input => (
          <ChipGroup {...input} label="Reason" options={REASON_OPTIONS} />
        )}
      </FormField>
      <FormTextField
        form={form}
        name="note"
        label={reason === 'other' ? 'Details' : 'Details (optional)'}
        placeholder="What happened?"
        multiline
      />
    </BottomSheet>
  );
}
