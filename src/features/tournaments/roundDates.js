import { addDaysToDate, getDatePart } from '../../utils/time';

const DAYS_BETWEEN_ROUNDS = 7;

/** Continues a weekly pattern from the last dated fixture up to `roundNumber`, or gives tomorrow. */
export function suggestRoundDate(fixtures, roundNumber, today) {
  const tomorrow = addDaysToDate(today, 1);
  const lastDatedFixture = fixtures
    .filter(
      fixture => fixture.roundNumber <= roundNumber && fixture.match.start,
    )
    .pop();
  if (!lastDatedFixture) {
    return tomorrow;
  }
  const date = addDaysToDate(
    getDatePart(lastDatedFixture.match.start),
    DAYS_BETWEEN_ROUNDS * (roundNumber - lastDatedFixture.roundNumber),
  );
  return date > today ? date : tomorrow;
}
