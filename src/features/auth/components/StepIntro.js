import { useWindowDimensions } from 'react-native';
import { IconTile, Stack, Text } from '../../../components';

// On a shorter screen, the icon would push the inputs out of view.
const MIN_HEIGHT_WITH_ICON = 700;

export function StepIntro({ icon, title, children }) {
  const hasIcon = useWindowDimensions().height >= MIN_HEIGHT_WITH_ICON;
  return (
    <Stack gap="md" align="center">
      {hasIcon && <IconTile icon={icon} size={84} isRound />}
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
