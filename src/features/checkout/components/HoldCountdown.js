import { Pill } from '../../../components';
import { formatCountdown } from '../../../utils/time';

const WARNING_SECONDS = 60;

export function HoldCountdown({ secondsLeft }) {
  return secondsLeft ? (
    <Pill
      icon="timer-outline"
      tone={secondsLeft > WARNING_SECONDS ? 'accent' : 'error'}
      label={`${formatCountdown(secondsLeft)} left`}
    />
  ) : null;
}
