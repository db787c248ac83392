/** The checklist, in order. An optional step has a `skipLabel`. */
export const SETUP_STEPS = [
  {
    key: 'complex',
    icon: 'stadium-outline',
    title: 'Describe your complex',
    description: 'Address, opening hours and deposit.',
  },
  {
    key: 'payout',
    icon: 'bank-outline',
    title: 'Connect your bank',
    description: 'Deposits are paid out to this account.',
    actionLabel: 'Connect account',
  },
  {
    key: 'field',
    icon: 'soccer-field',
    title: 'Add a field',
    description: 'Its surface, format and price per hour.',
    actionLabel: 'Add field',
  },
  {
    key: 'photos',
    icon: 'camera-outline',
    title: 'Add photos',
    description: 'Show players where they will play.',
    actionLabel: 'Add photos',
    skipLabel: 'Later',
  },
  {
    key: 'prices',
    icon: 'tag-outline',
    title: 'Set peak prices',
    description: 'Charge more at busy times and less at quiet ones.',
    actionLabel: 'Set prices',
    skipLabel: 'Keep one price',
  },
  {
    key: 'bookings',
    icon: 'calendar-check-outline',
    title: 'Enter existing bookings',
    description: "So that your regulars' times are never sold again.",
    actionLabel: 'Open schedule',
    skipLabel: 'I have none',
  },
];

export const findNextStep = complex =>
  SETUP_STEPS.find(({ key }) => !complex.completedSteps.includes(key));

export const COMPLEX_STATUSES = {
  draft: { label: 'Not published', tone: 'warning' },
  published: { label: 'Published', tone: 'success' },
  suspended: { label: 'Suspended', tone: 'error' },
};
