export function BookingTeamPicker() {
  return null;
}
