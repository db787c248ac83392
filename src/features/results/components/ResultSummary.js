import { StyleSheet } from 'react-native';
import { Row, Stack, Text } from '../../../components';
import { spacing } from '../../../theme';
import { Crest } from '../../teams/components/Crest';
import { SIDES, getScore, getTeam } from '../resultDraft';
import { listStatistics } from '../resultLabels';
import { StatisticTags } from './StatisticTags';

const CREST_SIZE = 30;

/** The players of `side` with a goal, an assist or a card, scorers first. */
function listNotablePlayers(match, result, side) {
  return match.lineUp
    .filter(entry => entry.side === side)
    .map(({ user }) => ({
      user,
      ...result.players.find(({ userId }) => userId === user.id),
    }))
    .filter(player => listStatistics(player).length > 0)
    .sort(
      (first, second) =>
        second.goals - first.goals || second.assists - first.assists,
    );
}

function SideSummary({ match, result, side }) {
  const team = getTeam(match, side);
  const shootoutScore = result[`${side}ShootoutScore`];
  return (
    <Stack gap="xs">
      <Row accessible gap="md">
        <Crest team={team} size={CREST_SIZE} />
        <Stack fill>
          <Text variant="row">{team.name}</Text>
          {shootoutScore !== null && (
            <Text variant="detail" color="muted">
              {shootoutScore} on penalties
            </Text>
          )}
        </Stack>
        <Text variant="title">{getScore(result, side)}</Text>
      </Row>
      {listNotablePlayers(match, result, side).map(player => (
        <Row key={player.userId} accessible wrap style={styles.player}>
          <Text style={styles.name}>{player.user.nickname}</Text>
          <StatisticTags player={player} />
        </Row>
      ))}
    </Stack>
  );
}

/** Each side's score, scorers, assists and cards. */
export function ResultSummary({ match, result }) {
  return SIDES.map(side => (
    <SideSummary key={side} match={match} result={result} side={side} />
  ));
}

const styles = StyleSheet.create({
  player: { paddingLeft: CREST_SIZE + spacing.md },
  name: { flexGrow: 1, flexShrink: 1 },
});
