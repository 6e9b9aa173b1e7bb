/** Returns `count` with `noun`, which takes an "s" unless `count` is 1: "1 hint", "5 hints". */
export function formatCount(count, noun) {
  return `${count} ${pluralizeNoun(count, noun)}`;
}

export function pluralizeNoun(count, noun) {
  return count === 1 ? noun : `${noun}s`;
}
