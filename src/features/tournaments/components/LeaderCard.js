import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Avatar, Card, Row, Stack, Text } from '../../../components';
import { useHasMinWidth } from '../../../hooks/useHasMinWidth';
import { formatCount, joinDetails } from '../../../utils/text';
import { useAccount } from '../../account/useAccount';
import { StatisticIcon } from '../../results/components/StatisticTags';
import { listStatistics } from '../../results/resultLabels';

// In a narrower window, the card totals take the avatar's width.
const CARDS_AVATAR_MIN_WINDOW_WIDTH = 350;

function Totals({ leader, statistic }) {
  const { yellow, red } = leader;
  const isCards = statistic === 'cards';
  const totals = listStatistics(
    isCards ? { yellow, red } : { [statistic]: leader[statistic] },
  );
  return (
    <Stack align="flex-end">
      {totals.map(total => (
        <Row
          key={total.statistic}
          accessible
          role="img"
          aria-label={total.label}
        >
          <Text variant={isCards ? 'label' : 'heading'}>
            {isCards ? total.label : leader[total.statistic]}
          </Text>
          <StatisticIcon statistic={total.statistic} size={20} />
        </Row>
      ))}
    </Stack>
  );
}

/** A ranked row, or a highlight with a `caption`. */
export function LeaderCard({ leader, statistic, caption }) {
  const navigation = useNavigation();
  const { user, teamName, matchCount, minutes } = leader;
  const isOwnRow = useAccount().id === user.id;
  const isWide = useHasMinWidth(CARDS_AVATAR_MIN_WINDOW_WIDTH);
  return (
    <Card
      isHighlighted={isOwnRow}
      onPress={() => navigation.push('Player', { userId: user.id })}
    >
      <Row gap="md">
        {!caption && (
          <Text variant="label" color="muted" style={styles.rank}>
            {leader.rank}
          </Text>
        )}
        {(isWide || statistic !== 'cards') && <Avatar user={user} size={36} />}
        <Stack fill>
          {caption && (
            <Text variant="caption" color="muted">
              {caption}
            </Text>
          )}
          <Text variant="row">{user.nickname}</Text>
          <Text variant="detail" color="muted">
            {teamName}
          </Text>
          {!caption && (
            <Text variant="detail" color="muted">
              {joinDetails(
                formatCount(matchCount, 'match', 'matches'),
                minutes > 0 && `${minutes}\u00a0min`,
              )}
            </Text>
          )}
        </Stack>
        <Totals leader={leader} statistic={statistic} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ rank: { minWidth: 16 } });
