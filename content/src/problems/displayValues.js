function formatValue(value, formatNumber = String) {
  if (Array.isArray(value)) {
    return `[${value.map((element) => formatValue(element, formatNumber)).join(', ')}]`;
  }
  if (typeof value === 'number') return formatNumber(value);
  // ValueEncoder writes a marker for what JSON cannot hold: a cycle, NaN or a truncation.
  return value?.marker ?? JSON.stringify(value);
}

function formatDouble(number) {
  return Number.isInteger(number) ? number.toFixed(1) : String(number);
}

function formatCall([name, ...args]) {
  return `${name}(${args.map((argument) => formatValue(argument)).join(', ')})`;
}

/** Returns the input of `test` as the app shows it: `nums = [1, 2], k = 1` or `Trie(), insert("a")`. */
export function formatInput(test) {
  if (test.calls) return test.calls.map(formatCall).join(', ');
  return Object.entries(test.input)
    .map(([name, value]) => `${name} = ${formatValue(value)}`)
    .join(', ');
}

/** Returns a result `value` of `problem` as the app shows it. JSON drops the ".0" of a double. */
export function formatResult(problem, value) {
  const returnsDouble = /\bdouble \w+\(/.test(problem.signature);
  return formatValue(value, returnsDouble ? formatDouble : String);
}
