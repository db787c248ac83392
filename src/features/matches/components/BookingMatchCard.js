export function BookingMatchCard() {
  return null;
}
