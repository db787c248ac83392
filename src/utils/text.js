/** "1 field", "2 fields" */
export const formatCount = (count, singular, plural = `${singular}s`) =>
  `${count.toLocaleString('en')} ${count === 1 ? singular : plural}`;

export const formatBadgeCount = count => (count > 99 ? '99+' : String(count));

/** Joins the non-empty parts with a middle dot. */
export const joinDetails = (...parts) => parts.filter(Boolean).join(' · ');

export const formatDistance = distanceKm => `${distanceKm.toFixed(1)}\u00a0km`;

export function getInitials(name, maxLength) {
  const words = name.trim().split(/\s+/).slice(0, maxLength);
  return words
    .map(word => Array.from(word)[0])
    .join('')
    .toUpperCase();
}

/** Returns the same element of `items` for the same `key`. */
export function pickByKey(items, key) {
  const checksum = Array.from(key).reduce(
    (total, character) => total + character.codePointAt(0),
    0,
  );
  return items[checksum % items.length];
}
