import { View } from 'react-native';
import {
  Avatar,
  Icon,
  ListRow,
  Notice,
  Stack,
  Text,
} from '../../../components';
import { MIN_TOUCH_SIZE, createStylesHook, radii } from '../../../theme';
import { useAccount } from '../../account/useAccount';

function ThumbsUpRow({ user, isChecked, onPress }) {
  const styles = useStyles();
  return (
    <ListRow
      role="checkbox"
      aria-label={`Thumbs up for ${user.nickname}`}
      aria-checked={isChecked}
      leading={<Avatar user={user} />}
      title={user.nickname}
      onPress={onPress}
      trailing={
        <View style={[styles.thumb, isChecked && styles.checked]}>
          <Icon
            name={isChecked ? 'thumb-up' : 'thumb-up-outline'}
            color={isChecked ? 'onPrimary' : 'muted'}
          />
        </View>
      }
    />
  );
}

/** `value` is the ids of the chosen players. */
export function ThumbsUpPicker({ lineUp, value, onChange }) {
  const account = useAccount();
  const ownSide = lineUp.find(({ user }) => user.id === account.id)?.side;
  const others = lineUp.filter(
    ({ user, isParticipant }) => isParticipant && user.id !== account.id,
  );
  const groups = [
    ['Teammates', others.filter(({ side }) => side === ownSide)],
    ['Opponents', others.filter(({ side }) => side !== ownSide)],
  ].filter(([, entries]) => entries.length > 0);
  const togglePlayer = userId =>
    onChange(
      value.includes(userId)
        ? value.filter(id => id !== userId)
        : [...value, userId],
    );

  if (groups.length === 0) {
    return (
      <Notice
        tone="neutral"
        message="Nobody else on Kickslot was in this match. Book with your team next time to give thumbs up."
      />
    );
  }
  return groups.map(([title, entries]) => (
    <Stack key={title} gap="xs">
      <Text variant="caption" color="muted" role="heading">
        {title}
      </Text>
      {entries.map(({ user }) => (
        <ThumbsUpRow
          key={user.id}
          user={user}
          isChecked={value.includes(user.id)}
          onPress={() => togglePlayer(user.id)}
        />
      ))}
    </Stack>
  ));
}

const useStyles = createStylesHook(colors => ({
  thumb: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.border,
  },
  checked: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
