import { Pill, Row, ScreenBody, Text } from '../../../components';
import { PublicationFooter } from '../components/PublicationFooter';
import { SetupChecklist } from '../components/SetupChecklist';
import { SetupProgress, describeProgress } from '../components/SetupProgress';
import { SuspensionNotice } from '../components/SuspensionNotice';
import { VenueScreen } from '../components/VenueScreen';
import { COMPLEX_STATUSES } from '../setupSteps';

export function ComplexSetupScreen({ route }) {
  return (
    <VenueScreen title="Complex setup" complexId={route.params.complexId}>
      {({ complex, refetch }) => (
        <>
          <ScreenBody onRefresh={refetch}>
            {complex.status === 'suspended' && <SuspensionNotice />}
            <Row wrap justify="space-between">
              <Text variant="section">{describeProgress(complex)}</Text>
              <Pill {...COMPLEX_STATUSES[complex.status]} />
            </Row>
            <SetupProgress complex={complex} />
            <SetupChecklist complex={complex} />
          </ScreenBody>
          {complex.status !== 'suspended' && (
            <PublicationFooter complex={complex} />
          )}
        </>
      )}
    </VenueScreen>
  );
}
