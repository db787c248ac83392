import { Card, Row, Stack, Stepper, Text } from '../../../components';
import { useHasMinWidth } from '../../../hooks/useHasMinWidth';
import { Crest } from '../../teams/components/Crest';
import { SIDES, getMinScore, getScore, getTeam } from '../resultDraft';

export const MAX_SCORE = 99;
// In a narrower window, the name beside a stepper needs the width of its crest or avatar.
export const PICTURE_MIN_WINDOW_WIDTH = 360;

function SideScore({ team, children }) {
  const hasCrest = useHasMinWidth(PICTURE_MIN_WINDOW_WIDTH);
  return (
    <Row gap="md">
      {hasCrest && <Crest team={team} size={36} />}
      <Stack fill>
        <Text variant={hasCrest ? 'row' : 'label'}>{team.name}</Text>
      </Stack>
      {children}
    </Row>
  );
}

export function ScoreEditor({ match, draft, onChange, isLocked }) {
  const isLimitedByPlayers = SIDES.some(
    side =>
      getScore(draft, side) > 0 &&
      getScore(draft, side) === getMinScore(draft, side),
  );
  return (
    <Card>
      <Text variant="caption" color="muted">
        Final score
      </Text>
      {SIDES.map(side => (
        <SideScore key={side} team={getTeam(match, side)}>
          {isLocked ? (
            <Text variant="title">{getScore(draft, side)}</Text>
          ) : (
            <Stepper
              label={`${getTeam(match, side).name} score`}
              value={getScore(draft, side)}
              min={getMinScore(draft, side)}
              max={MAX_SCORE}
              onChange={score =>
                onChange({ ...draft, [`${side}Score`]: score })
              }
            />
          )}
        </SideScore>
      ))}
      {!isLocked && (
        <Text variant="detail" color="muted">
          {isLimitedByPlayers
            ? "To lower a score, first remove a goal or an assist from that team's players below."
            : 'Include own goals, but not a shoot-out.'}
        </Text>
      )}
    </Card>
  );
}

export function ShootoutEditor({ match, draft, onChange }) {
  return (
    <Card>
      <Text variant="caption" color="muted">
        Penalty shoot-out
      </Text>
      {SIDES.map(side => (
        <SideScore key={side} team={getTeam(match, side)}>
          <Stepper
            label={`${getTeam(match, side).name} penalties`}
            value={draft[`${side}ShootoutScore`]}
            max={MAX_SCORE}
            onChange={score =>
              onChange({ ...draft, [`${side}ShootoutScore`]: score })
            }
          />
        </SideScore>
      ))}
    </Card>
  );
}
