import { useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  Avatar,
  ChipGroup,
  ChipScroller,
  ListRow,
  Notice,
  Stack,
  Stepper,
  Tabs,
  Text,
} from '../../../components';
import { useHasMinWidth } from '../../../hooks/useHasMinWidth';
import { spacing } from '../../../theme';
import { joinDetails } from '../../../utils/text';
import {
  SIDES,
  getScore,
  getTeam,
  listSidePlayers,
  setPlayerStatistic,
  sumStatistic,
} from '../resultDraft';
import { describeStatistics } from '../resultLabels';
import { MAX_SCORE, PICTURE_MIN_WINDOW_WIDTH } from './ScoreEditor';

const STATISTIC_OPTIONS = [
  { value: 'goals', label: 'Goals' },
  { value: 'assists', label: 'Assists' },
  { value: 'yellow', label: 'Yellow' },
  { value: 'red', label: 'Red' },
  { value: 'minutes', label: 'Minutes' },
];
const MINUTE_STEP = 5;

function describeGoalTotal(draft, side, isScoreLocked) {
  const score = getScore(draft, side);
  const goalCount = sumStatistic(draft, side, 'goals');
  if (score === 0) {
    return isScoreLocked
      ? 'No goals to assign.'
      : "Adding a player's goal raises the score.";
  }
  const total = `${goalCount} of ${score} assigned.`;
  if (goalCount < score) {
    return `${total} The rest count as own goals.`;
  }
  return isScoreLocked ? `${total} To move a goal, remove it first.` : total;
}

/** Edits one statistic of one side at a time. With `lockedSide`, the score cannot rise. */
export function PlayerStatsEditor({
  match,
  draft,
  onChange,
  durationMinutes,
  initialSide,
  lockedSide,
}) {
  const [side, setSide] = useState(initialSide);
  const [statistic, setStatistic] = useState('goals');
  const hasAvatars = useHasMinWidth(PICTURE_MIN_WINDOW_WIDTH);
  const players = listSidePlayers(draft, side);
  const maxTotal = lockedSide ? getScore(draft, side) : MAX_SCORE;
  const getMax = player =>
    ({ yellow: 2, red: 1, minutes: durationMinutes })[statistic] ??
    maxTotal - sumStatistic(draft, side, statistic) + player[statistic];
  const sideOptions = SIDES.map(value => ({
    value,
    label: getTeam(match, value).name,
  }));

  return (
    <>
      {!lockedSide && (
        <Tabs options={sideOptions} value={side} onChange={setSide} />
      )}
      {players.length === 0 ? (
        <Notice
          tone="neutral"
          message="This team has no players on Kickslot, so only its score counts."
        />
      ) : (
        <>
          <Stack style={styles.statistics}>
            <ChipScroller>
              <ChipGroup
                label="Statistic"
                options={STATISTIC_OPTIONS}
                value={statistic}
                onChange={setStatistic}
              />
            </ChipScroller>
          </Stack>
          <Stack>
            {statistic === 'goals' && (
              <Text variant="detail" color="muted">
                {describeGoalTotal(draft, side, Boolean(lockedSide))}
              </Text>
            )}
            {players.map(player => (
              <ListRow
                key={player.userId}
                leading={hasAvatars && <Avatar user={player.user} size={36} />}
                title={player.user.nickname}
                subtitle={joinDetails(
                  player.minutes ? `${player.minutes} min` : "Didn't play",
                  describeStatistics(player),
                )}
                trailing={
                  <Stepper
                    label={`${player.user.nickname}'s ${statistic}`}
                    value={player[statistic]}
                    max={getMax(player)}
                    step={statistic === 'minutes' ? MINUTE_STEP : 1}
                    onChange={value =>
                      onChange(
                        setPlayerStatistic(draft, player, statistic, value),
                      )
                    }
                  />
                }
              />
            ))}
          </Stack>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  statistics: { marginHorizontal: -spacing.lg, marginBottom: -spacing.md },
});
