/** Returns the `icon` and the `text` that say whether the highlighted line of `step` has run. */
export function describeStep({ kind, result }) {
  if (kind === 'start') return { icon: 'flag-outline', text: 'This method has not run yet' };
  if (kind === 'call') return { icon: 'return-down-forward', text: 'This line is making a call' };
  if (kind === 'return') {
    const text = result === undefined ? 'This line ended the call' : 'This line returned';
    return { icon: 'return-up-back', text };
  }
  if (result === undefined) return { icon: 'checkmark', text: 'This line just ran' };
  return { icon: 'git-branch-outline', text: 'This condition was' };
}

/** Returns what a screen reader says at `step`: its lines of `code` and its result, or the output. */
export function formatStepAnnouncement({ code, trace, step }) {
  if (step === trace.steps.at(-1)) return `Finished. Result: ${trace.output}`;

  const lines = code.split('\n').slice(step.firstLine - 1, step.lastLine);
  return [...lines.map((line) => line.trim()), describeStep(step).text, step.result]
    .filter(Boolean)
    .join(' ');
}

/** Returns `call` with its named arguments, such as `swap(i = 1, j = 2)`. */
export function formatCall({ methodName, argumentsByName }) {
  const texts = Object.entries(argumentsByName).map(([name, text]) => `${name} = ${text}`);
  return texts.length > 0 ? `${methodName}(${texts.join(', ')})` : methodName;
}

/** Returns a short label for each call of `callStack`. A recursive caller omits the method name. */
export function abbreviateCallStack(callStack) {
  return callStack.map(({ methodName, argumentsByName }, index) => {
    const texts = Object.values(argumentsByName);
    if (texts.length === 0) return methodName;
    const isRecursive = methodName === callStack[index - 1]?.methodName;
    return `${isRecursive ? '' : methodName}(${texts.join(', ')})`;
  });
}

/** Splits the `input` of a trace into its parameters, calls and rows, the units in which it wraps. */
export function splitInput(input) {
  return input.split(/(?<=,) (?=\w+ = |\w+\(|[["])/);
}
