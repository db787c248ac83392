export function NearbyChallengesSection() {
  return null;
}
