/** Returns a fault for `field` if `count`, measured in `unit`, is outside `min` to `max`. */
export function checkRange(field, count, { min = 0, max = Infinity, unit }) {
  if (count < min) return [`${field}: ${count} ${unit}, expected at least ${min}`];
  if (count > max) return [`${field}: ${count} ${unit}, expected at most ${max}`];
  return [];
}
