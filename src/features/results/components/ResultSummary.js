import { Row, Stack, Text } from '../../../components';
import { Crest } from '../../teams/components/Crest';
import { SIDES, getScore, getTeam } from '../resultDraft';
import { describeStatistics } from '../resultLabels';

/** The players of `side` with a goal, an assist or a card, scorers first. */
function listNotablePlayers(match, result, side) {
  return match.lineUp
    .filter(entry => entry.side === side)
    .map(({ user }) => ({
      user,
      ...result.players.find(({ userId }) => userId === user.id),
    }))
    .filter(describeStatistics)
    .sort((first, second) => second.goals - first.goals);
}

function SideSummary({ match, result, side }) {
  const team = getTeam(match, side);
  const shootoutScore = result[`${side}ShootoutScore`];
  return (
    <Row gap="md" align="flex-start">
      <Crest team={team} size={30} />
      <Stack fill gap="xs">
        <Row accessible>
          <Stack fill>
            <Text variant="row">{team.name}</Text>
          </Stack>
          {shootoutScore !== null && (
            <Text variant="detail" color="muted">
              {shootoutScore} on penalties
            </Text>
          )}
          <Text variant="title">{getScore(result, side)}</Text>
        </Row>
        {listNotablePlayers(match, result, side).map(player => (
          <Row key={player.userId} accessible wrap justify="space-between">
            <Text>{player.user.nickname}</Text>
            <Text variant="detail" color={player.goals ? 'accent' : 'muted'}>
              {describeStatistics(player)}
            </Text>
          </Row>
        ))}
      </Stack>
    </Row>
  );
}

/** Each side's score, scorers, assists and cards. */
export function ResultSummary({ match, result }) {
  return SIDES.map(side => (
    <SideSummary key={side} match={match} result={result} side={side} />
  ));
}
