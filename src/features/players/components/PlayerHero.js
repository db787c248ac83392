import { View } from 'react-native';
import { Avatar, Stack, Text } from '../../../components';
import { createStylesHook, radii, spacing } from '../../../theme';
import { joinDetails } from '../../../utils/text';

export function PlayerHero({ player }) {
  const styles = useStyles();
  return (
    <Stack gap="sm" align="center">
      <View style={styles.ring}>
        <Avatar user={player} size={94} />
      </View>
      <Stack>
        <Text variant="title" role="heading" align="center">
          {player.nickname}
        </Text>
        <Text color="muted" align="center">
          {joinDetails(`@${player.username}`, player.regionName)}
        </Text>
      </Stack>
    </Stack>
  );
}

const useStyles = createStylesHook(colors => ({
  ring: {
    padding: spacing.xs,
    borderRadius: radii.full,
    borderWidth: 3,
    borderColor: colors.primary,
  },
}));
