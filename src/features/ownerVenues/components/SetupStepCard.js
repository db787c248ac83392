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

/** The next step shows its buttons. Any other step is one pressable row, if it has `onOpen`. */
export function SetupStepCard({ step, isCompleted, isNext, onOpen, onSkip }) {
  const [skipStep, isSkipping] = useAsyncAction(onSkip);
  const summary = (
    <Row gap="md">
      <IconTile
        isRound
        size={40}
        icon={isCompleted ? 'check-bold' : step.icon}
        tone={isCompleted ? 'success' : 'accent'}
      />
      <Stack fill>
        <Text variant="row">{step.title}</Text>
        <Text variant="detail" color="muted">
          {step.description}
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
        />
        {step.skipLabel && (
          <Button
            isCompact
            requiresNetwork
            variant="text"
            label={step.skipLabel}
            isLoading={isSkipping}
            onPress={skipStep}
          />
        )}
      </Row>
    </Card>
  );
}
