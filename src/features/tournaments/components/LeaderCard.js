import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Avatar, Card, Icon, Row, Stack, Text } from '../../../components';
import { formatCount, joinDetails } from '../../../utils/text';
import { useAccount } from '../../account/useAccount';

function Total({ leader, statistic }) {
  if (statistic === 'cards') {
    return (
      <Stack align="flex-end">
        {leader.red > 0 && (
          <Text variant="label" color="error">
            {leader.red} red
          </Text>
        )}
        {leader.yellow > 0 && (
          <Text variant="label" color="accent">
            {leader.yellow} yellow
          </Text>
        )}
      </Stack>
    );
  }
  return (
    <Row accessible aria-label={`${leader[statistic]} ${statistic}`}>
      <Text variant="heading">{leader[statistic]}</Text>
      <Icon name={statistic === 'goals' ? 'soccer' : 'shoe-cleat'} />
    </Row>
  );
}

/** A ranked row, or a highlight with a `caption`. */
export function LeaderCard({ leader, statistic, caption }) {
  const navigation = useNavigation();
  const { user, teamName, matchCount, minutes } = leader;
  const isOwnRow = useAccount().id === user.id;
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
        <Avatar user={user} size={36} />
        <Stack fill>
          {caption && (
            <Text variant="caption" color="muted">
              {caption}
            </Text>
          )}
          <Text variant="row">
            {joinDetails(user.nickname, caption && teamName)}
          </Text>
          {!caption && (
            <>
              <Text variant="detail" color="muted">
                {teamName}
              </Text>
              <Text variant="detail" color="muted">
                {joinDetails(
                  formatCount(matchCount, 'match', 'matches'),
                  minutes > 0 && `${minutes} min`,
                )}
              </Text>
            </>
          )}
        </Stack>
        <Total leader={leader} statistic={statistic} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ rank: { minWidth: 16 } });
