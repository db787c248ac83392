export function LeaguesScreen() {
  return null;
}
