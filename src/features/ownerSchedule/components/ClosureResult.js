import {
  Button,
  FormFooter,
  ListRow,
  Notice,
  ScreenBody,
  SectionHeader,
  Text,
} from '../../../components';
import { CallButton } from './CallButton';
import { ClosureImpactCard } from './ClosureImpactCard';

export function ClosureResult({ impact, onDone }) {
  const customers = impact.unreachableCustomers;
  return (
    <>
      <ScreenBody>
        <Notice
          tone="success"
          icon="check-circle-outline"
          message={
            impact.bookingCount > 0
              ? 'The fields are closed. Players who booked in the app have been told, and refunds are on their way.'
              : 'The fields are closed. Nothing was booked then.'
          }
        />
        <ClosureImpactCard impact={impact} />
        {customers.length > 0 && (
          <>
            <SectionHeader title="Tell these customers" icon="phone" />
            <Text color="muted">
              They booked at the front desk, so Kickslot can't notify them.
            </Text>
            {customers.map(customer => (
              <ListRow
                key={`${customer.name} ${customer.phone}`}
                icon="account"
                tone="violet"
                title={customer.name}
                subtitle={customer.phone || 'No phone number'}
                trailing={<CallButton customer={customer} />}
              />
            ))}
          </>
        )}
      </ScreenBody>
      <FormFooter>
        <Button label="Back to the schedule" onPress={onDone} />
      </FormFooter>
    </>
  );
}
