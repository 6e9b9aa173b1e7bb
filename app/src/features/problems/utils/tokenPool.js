/** Returns `tokens` in a uniformly random order. `getRandom` returns a number in [0, 1). */
export function shuffleTokens(tokens, getRandom) {
  return tokens
    .map((token) => ({ token, sortKey: getRandom() }))
    .sort((first, second) => first.sortKey - second.sortKey)
    .map(({ token }) => token);
}

/** Returns true when the two lists hold the same tokens, counting duplicates, in any order. */
export function hasSameTokens(firstTokens, secondTokens) {
  return [...firstTokens].sort().join('\n') === [...secondTokens].sort().join('\n');
}
