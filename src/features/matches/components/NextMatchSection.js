export function NextMatchSection() {
  return null;
}
