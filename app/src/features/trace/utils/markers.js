/** Returns the names of the `markers`, each `[name, position]`, that point to `position`. */
export function getMarkerNames(markers, position) {
  return markers.filter((marker) => marker[0] && marker[1] === position).map(([name]) => name);
}

/** Returns the most names that one of `positions` carries in any of `markerSets`. */
export function getMaxMarkerCount(markerSets, positions) {
  const counts = markerSets.flatMap((markers) =>
    positions.map((position) => getMarkerNames(markers, position).length),
  );
  return Math.max(0, ...counts);
}

/** Returns `text` with the marker `names` on it, for a screen reader. */
export function describeMarkedValue(text, names) {
  return names.length > 0 ? `${text} (${names.join(', ')})` : text;
}
