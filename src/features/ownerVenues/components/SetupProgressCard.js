import { useNavigation } from '@react-navigation/native';
import { Button, Card, IconTile, Row, Stack, Text } from '../../../components';
import { findNextStep } from '../setupSteps';
import { SetupProgress, describeProgress } from './SetupProgress';
import { SuspensionNotice } from './SuspensionNotice';

/** Says why players cannot book `complex`. It renders nothing for a published one. */
export function SetupProgressCard({ complex }) {
  const navigation = useNavigation();
  if (complex.status === 'published') {
    return null;
  }
  if (complex.status === 'suspended') {
    return <SuspensionNotice />;
  }
  const nextStep = findNextStep(complex);
  return (
    <Card isHighlighted>
      <Row gap="md">
        <IconTile isSolid icon="rocket-launch-outline" size={40} />
        <Stack fill>
          <Text variant="section">Players can't book yet</Text>
          <Text variant="detail" color="muted">
            {describeProgress(complex)} · Next: {nextStep?.title ?? 'Publish'}
          </Text>
        </Stack>
      </Row>
      <SetupProgress complex={complex} />
      <Button
        label="Continue setup"
        onPress={() =>
          navigation.navigate('ComplexSetup', { complexId: complex.id })
        }
      />
    </Card>
  );
}
