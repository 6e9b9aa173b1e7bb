export const GENERIC_REASON = 'This token doesn’t fit the code around it.';

const PACKAGE_OR_OUTER_CLASS = /\b(\w+\.)+(?=[A-Z])/g;
const TYPE_ARGUMENTS = /(?<=\w)<(?:[^<>]|<[^<>]*>)*>/g;

function describeType(type) {
  if (type === 'compiler.misc.type.null') return 'null';
  return /^[aeiou]/i.test(type) ? `an ${type}` : `a ${type}`;
}

// The first pattern that matches javac's diagnostic code and arguments generates the reason.
const REASONS = [
  [
    // javac parses the statements `i < n;` and `i < 0;` as unfinished generic types.
    /err\.(?:not\.stmt|expected2?: >|illegal\.start\.of\.type)/,
    () => 'This spot needs a statement, such as an assignment or a call, not just a value.',
  ],
  [
    /err\.(?:cant\.resolve(?:\.location)?: kindname\.variable,|doesnt\.exist:) (\w+)/,
    (name) => `No variable named “${name}” is in scope here.`,
  ],
  [
    /err\.cant\.resolve\.location\.args: kindname\.method, (\w+)/,
    (name) => `No method named “${name}” is available here.`,
  ],
  [
    /err\.var\.might\.not\.have\.been\.initialized: (\w+)/,
    (name) => `“${name}” is read before it has a value.`,
  ],
  [/err\.illegal\.(?:forward|self)\.ref/, () => 'A field is read before it has a value.'],
  [/err\.already\.defined: kindname\.variable, (\w+)/, (name) => `“${name}” is declared twice.`],
  [
    /err\.cant\.ref\.non\.effectively\.final\.var: (\w+)/,
    (name) => `“${name}” changes, so a lambda can’t use it.`,
  ],
  [
    /err\.(?:void\.not\.allowed\.here|illegal\.ref\.to\.void)|(?:inconvertible\.types:|be\.applied.*) void\b/,
    () => 'This call returns nothing, but a value is needed here.',
  ],
  [
    /err\.cant\.apply\.symbol: kindname\.\w+, (\w+).*arg\.length\.mismatch/,
    (name) => `“${name}” gets the wrong number of arguments.`,
  ],
  [
    /err\.cant\.apply\.symbols: kindname\.\w+, (\w+)/,
    (name) => `No version of “${name}” accepts these arguments.`,
  ],
  [
    /(?:inconvertible\.types:|no\.conforming\.instance\.exists: \S+) ([\w.[\]]+), ([\w[\]]+)\)/,
    (actual, expected) =>
      `The code needs ${describeType(expected)} but gets ${describeType(actual)}.`,
  ],
  [
    /possible\.loss\.of\.precision: (\w+), (\w+)/,
    (actual, expected) =>
      `Turning ${describeType(actual)} into ${describeType(expected)} needs a cast.`,
  ],
  [
    /not\.a\.functional\.intf: ([\w[\]]+)/,
    (expected) => `The code needs ${describeType(expected)} but gets a function.`,
  ],
  [
    /err\.(?:incomparable\.types:|operator\.cant\.be\.applied\.1: [=!]=,) (\S+), (\S+)$/,
    (left, right) => `Java can’t compare ${describeType(left)} with ${describeType(right)}.`,
  ],
  [
    /err\.operator\.cant\.be\.applied\.1: (\S+), (\S+), (\S+)$/,
    (operator, left, right) =>
      `The ${operator} operator doesn’t work on ${describeType(left)} and ${describeType(right)}.`,
  ],
  [
    /err\.operator\.cant\.be\.applied: (\S+), (\S+)$/,
    (operator, operand) => `The ${operator} operator doesn’t work on ${describeType(operand)}.`,
  ],
  [
    /err\.foreach\.not\.applicable\.to\.type: (\w+),/,
    (type) => `A for-each loop can’t iterate over ${describeType(type)}.`,
  ],
  [/err\.unexpected\.type/, () => 'Only a variable can be assigned a value.'],
  [/err\.unreachable\.stmt/, () => 'The code after this token could never run.'],
  [/err\.missing\.ret\.stmt/, () => 'The method could end without returning a value.'],
  [
    /err\.(?:expected\d?|illegal\.start)\b/,
    () => 'This token isn’t valid Java syntax in this spot.',
  ],
];

/** Returns a sentence for the learner that explains javac's raw `diagnostic`. */
export function getCompileReason(diagnostic) {
  const simplified = diagnostic.replace(PACKAGE_OR_OUTER_CLASS, '').replace(TYPE_ARGUMENTS, '');
  for (const [pattern, formatReason] of REASONS) {
    const match = simplified.match(pattern);
    if (match) return formatReason(...match.slice(1));
  }
  return GENERIC_REASON;
}
