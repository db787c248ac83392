import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import {
  Avatar,
  Icon,
  IconTile,
  Row,
  Text,
  Touchable,
} from '../../../components';
import { createStylesHook, radii, spacing } from '../../../theme';
import { formatCount } from '../../../utils/text';
import { formatRank } from '../reputationLabels';
import { RingedAvatar } from './RingedAvatar';

export const PODIUM_SIZE = 3;
// Indexes into the entries, from left to right.
const COLUMN_ORDER = [1, 0, 2];
const STEP_HEIGHTS = { 1: 86, 2: 62, 3: 46 };

function PodiumStep({ rank }) {
  const styles = useStyles();
  const isLeader = rank === 1;
  return (
    <View
      style={[
        styles.step,
        isLeader && styles.leaderStep,
        { minHeight: STEP_HEIGHTS[rank] },
      ]}
    >
      <Text variant="title" color={isLeader ? 'onPrimary' : 'muted'}>
        {rank}
      </Text>
    </View>
  );
}

function VacantColumn({ rank }) {
  const styles = useStyles();
  return (
    <View accessible style={styles.column}>
      <IconTile icon="account-outline" tone="neutral" size={60} isRound />
      <Text variant="detail" color="muted" align="center" style={styles.name}>
        Up for grabs
      </Text>
      <PodiumStep rank={rank} />
    </View>
  );
}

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
      <Text
        variant="label"
        align="center"
        numberOfLines={1}
        style={styles.name}
      >
        {user.nickname}
      </Text>
      <Text variant="label" color="accent">
        {formatCount(points, 'pt')}
      </Text>
      <PodiumStep rank={rank} />
    </Touchable>
  );
}

/** The first three `entries`. Players who share a rank stand equally high. */
export function Podium({ entries }) {
  return (
    <Row align="flex-end">
      {COLUMN_ORDER.map(index =>
        entries[index] ? (
          <PodiumColumn key={index} entry={entries[index]} />
        ) : (
          <VacantColumn key={index} rank={index + 1} />
        ),
      )}
    </Row>
  );
}

const useStyles = createStylesHook(colors => ({
  column: { flex: 1, alignItems: 'center' },
  name: { alignSelf: 'stretch', marginTop: spacing.xs },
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
