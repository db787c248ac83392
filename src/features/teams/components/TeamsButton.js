export function TeamsButton() {
  return null;
}
