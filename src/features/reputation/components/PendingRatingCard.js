export function PendingRatingCard() {
  return null;
}
