import { useUpdateBookingCustomerMutation } from '../../../api';
import {
  DiscardGuard,
  Screen,
  ScreenBody,
  ScreenHeader,
  Stack,
  SubmitFooter,
} from '../../../components';
import { useApiForm } from '../../../hooks/useApiForm';
import { CustomerFields } from '../components/CustomerFields';

export function EditCustomerScreen({ navigation, route }) {
  const { bookingId, customer } = route.params;
  const [updateCustomer] = useUpdateBookingCustomerMutation();
  const form = useApiForm({
    defaultValues: {
      customerName: customer.name,
      customerPhone: customer.phone,
      username: customer.username ?? '',
    },
    onSubmit: async customerRequest => {
      await updateCustomer({ bookingId, customerRequest }).unwrap();
      navigation.goBack();
    },
  });
  return (
    <Screen>
      <ScreenHeader title="Edit customer" />
      <ScreenBody>
        <Stack gap="lg">
          <CustomerFields
            form={form}
            hasUsername={customer.invitationStatus !== 'accepted'}
          />
        </Stack>
      </ScreenBody>
      <SubmitFooter form={form} label="Save" />
      <DiscardGuard form={form} />
    </Screen>
  );
}
