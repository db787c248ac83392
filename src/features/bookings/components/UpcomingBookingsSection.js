export function UpcomingBookingsSection() {
  return null;
}
