export function OwnerFieldsScreen() {
  return null;
}
