const AXIS_STEPS = [1, 2, 3, 4, 6, 8, 10];
const COMPACT_UNITS = [
  [1e9, 'B'],
  [1e6, 'M'],
  [1e3, 'k'],
];

/** Returns a round number at or above `value`, whose half is also round. */
export function computeAxisMaximum(value) {
  const maximum = Math.max(value, 10);
  const magnitude = 10 ** Math.floor(Math.log10(maximum));
  return AXIS_STEPS.find(step => step * magnitude >= maximum) * magnitude;
}

/** 9140 is "9.1k". Hermes has no compact notation on every platform. */
export function formatCompactNumber(value) {
  const [unit, suffix] = COMPACT_UNITS.find(([size]) => value >= size) ?? [
    1,
    '',
  ];
  return `${Math.floor((10 * value) / unit) / 10}${suffix}`;
}
