import { formatCount, joinDetails } from '../../utils/text';

/** The `{statistic, label}` of each of the goals, assists and cards that is not 0. */
export const listStatistics = ({ goals, assists, yellow, red }) =>
  [
    goals > 0 && { statistic: 'goals', label: formatCount(goals, 'goal') },
    assists > 0 && {
      statistic: 'assists',
      label: formatCount(assists, 'assist'),
    },
    yellow > 0 && { statistic: 'yellow', label: `${yellow} yellow` },
    red > 0 && { statistic: 'red', label: `${red} red` },
  ].filter(Boolean);

/** "2 goals · 1 assist · 1 yellow" */
export const describeStatistics = player =>
  joinDetails(...listStatistics(player).map(({ label }) => label));

/** "2 days left", "30 hours left" */
export function formatTimeLeft(seconds) {
  const hourCount = Math.floor(seconds / 3600);
  if (hourCount >= 48) {
    return `${formatCount(Math.floor(hourCount / 24), 'day')} left`;
  }
  return hourCount > 0
    ? `${formatCount(hourCount, 'hour')} left`
    : 'Less than an hour left';
}
