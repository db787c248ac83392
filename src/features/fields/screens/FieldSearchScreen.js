export function FieldSearchScreen() {
  return null;
}
