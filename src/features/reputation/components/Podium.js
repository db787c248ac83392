import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Avatar, Icon, Row, Text, Touchable } from '../../../components';
import { createStylesHook, radii, spacing } from '../../../theme';
import { formatCount } from '../../../utils/text';
import { formatRank } from '../reputationLabels';
import { RingedAvatar } from './RingedAvatar';

export const PODIUM_SIZE = 3;
// Indexes into the entries, from left to right.
const COLUMN_ORDER = [1, 0, 2];
const STEP_HEIGHTS = { 1: 86, 2: 62, 3: 46 };

function PodiumColumn({ entry: { rank, points, user } }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const isLeader = rank === 1;
  return (
    <Touchable
      aria-label={`${formatRank(rank)}, ${user.nickname}, ${formatCount(points, 'point')}`}
      onPress={() => navigation.push('Player', { userId: user.id })}
      style={styles.column}
    >
      {isLeader && <Icon name="crown" size={26} color="accent" />}
      {isLeader ? (
        <RingedAvatar user={user} size={72} />
      ) : (
        <Avatar user={user} size={60} />
      )}
      <Text variant="row" align="center" numberOfLines={2} style={styles.name}>
        {user.nickname}
      </Text>
      <Text variant="label" color="accent">
        {formatCount(points, 'pt')}
      </Text>
      <View
        style={[
          styles.step,
          isLeader && styles.leaderStep,
          { height: STEP_HEIGHTS[rank] },
        ]}
      >
        <Text variant="title" color={isLeader ? 'onPrimary' : 'muted'}>
          {rank}
        </Text>
      </View>
    </Touchable>
  );
}

/** The first three `entries`. Players who share a rank stand equally high. */
export function Podium({ entries }) {
  const styles = useStyles();
  return (
    <Row align="flex-end">
      {COLUMN_ORDER.map(index =>
        entries[index] ? (
          <PodiumColumn key={index} entry={entries[index]} />
        ) : (
          <View key={index} style={styles.column} />
        ),
      )}
    </Row>
  );
}

const useStyles = createStylesHook(colors => ({
  column: { flex: 1, alignItems: 'center' },
  name: { marginTop: spacing.xs },
  step: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    marginTop: spacing.xs,
    borderTopLeftRadius: radii.md,
    borderTopRightRadius: radii.md,
    backgroundColor: colors.inset,
  },
  leaderStep: { backgroundColor: colors.primary },
}));
