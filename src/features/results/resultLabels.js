import { formatCount, joinDetails } from '../../utils/text';

/** "2 goals · 1 assist · 1 yellow", without the statistics that are 0. */
export const describeStatistics = ({ goals, assists, yellow, red }) =>
  joinDetails(
    goals > 0 && formatCount(goals, 'goal'),
    assists > 0 && formatCount(assists, 'assist'),
    yellow > 0 && `${yellow} yellow`,
    red > 0 && `${red} red`,
  );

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
