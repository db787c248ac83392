import { IconTile, Stack, Text } from '../../../components';

export function StepIntro({ icon, title, children }) {
  return (
    <Stack gap="md" align="center">
      <IconTile icon={icon} size={84} isRound />
      <Stack gap="xs">
        <Text variant="title" role="heading" align="center">
          {title}
        </Text>
        <Text color="muted" align="center">
          {children}
        </Text>
      </Stack>
    </Stack>
  );
}
