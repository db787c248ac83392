export const NOTIFICATION_ICONS = {
  payment: 'credit-card-check-outline',
  booking: 'calendar-check',
  venue: 'stadium-variant',
  team: 'shield-account',
  challenge: 'sword-cross',
  match: 'soccer',
  result: 'scoreboard-outline',
  chat: 'message-text-outline',
  tournament: 'trophy',
  reminder: 'alarm',
};
