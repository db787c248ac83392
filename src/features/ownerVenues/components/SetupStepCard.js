import { StyleSheet } from 'react-native';
import {
  Button,
  Card,
  Icon,
  IconTile,
  Row,
  Stack,
  Text,
} from '../../../components';
import { useAsyncAction } from '../../../hooks/useAsyncAction';

function getIconProps(step, isCompleted, canOpen) {
  if (isCompleted) {
    return { icon: 'check-bold', tone: 'success' };
  }
  return { icon: step.icon, tone: canOpen ? 'accent' : 'neutral' };
}

/** The next step shows its buttons. Any other step is one pressable row, if it has `onOpen`. */
export function SetupStepCard({ step, isCompleted, isNext, onOpen, onSkip }) {
  const [skipStep, isSkipping] = useAsyncAction(onSkip);
  const summary = (
    <Row gap="md">
      <IconTile
        isRound
        isSolid={isNext}
        size={40}
        {...getIconProps(step, isCompleted, Boolean(onOpen))}
      />
      <Stack fill>
        <Text variant="row">{step.title}</Text>
        <Text variant="detail" color="muted">
          {onOpen || isCompleted ? step.description : 'Add a field first.'}
        </Text>
      </Stack>
      {!isNext && onOpen && <Icon name="chevron-right" color="muted" />}
    </Row>
  );
  if (!isNext) {
    return (
      <Card
        accessible
        aria-label={`${step.title}, ${isCompleted ? 'done' : 'to do'}`}
        onPress={onOpen}
      >
        {summary}
      </Card>
    );
  }
  return (
    <Card isHighlighted>
      {summary}
      <Row wrap>
        <Button
          isCompact
          requiresNetwork
          label={step.actionLabel}
          onPress={onOpen}
          style={styles.button}
        />
        {step.skipLabel && (
          <Button
            isCompact
            requiresNetwork
            variant="text"
            label={step.skipLabel}
            isLoading={isSkipping}
            onPress={skipStep}
            style={styles.button}
          />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
