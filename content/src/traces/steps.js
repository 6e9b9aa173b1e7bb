import { isInBlock, parseStatements } from './statements.js';

/**
 * Returns the variables to show, by name: the innermost call of each method on the stack, and the
 * fields. A name resolves as it does in the innermost frame.
 */
function getScope(frames, fields) {
  const frameByMethod = new Map(frames.map((frame) => [frame.methodName, frame]));
  const locals = [...frameByMethod.values()].flatMap((frame) => frame.variables);
  const variables = [...locals, ...fields, ...frames.at(-1).variables];
  return new Map(variables.map((variable) => [variable.name, variable]));
}

/** Keeps the variables of a block on screen while its last statement is highlighted. */
function retainBlockVariables(event, call) {
  if (call.statement.isForHeader) return event;
  const frame = event.frames.at(-1);
  const variables = [...call.variables, ...frame.variables];
  return { ...event, frames: event.frames.with(-1, { ...frame, variables }) };
}

/** Returns the for-each loops that run on after `statement`, each with its element's `index`. */
function advanceLoops(loops, statement, nextStatement) {
  const advanced = loops.filter((loop) => loop.header !== statement);
  if (statement.forEach) {
    const lastIndex = loops.find((loop) => loop.header === statement)?.index ?? -1;
    advanced.push({ ...statement.forEach, header: statement, index: lastIndex + 1 });
  }
  return advanced.filter(
    ({ header }) => nextStatement === header || isInBlock(nextStatement, header),
  );
}

/**
 * Converts the debugger's `events` for `code` into steps. An event holds the state before a line;
 * a step holds the state after its `statement`, or inside it if its `kind` is "start" or "call".
 */
export function createSteps(code, events) {
  const statements = parseStatements(code);
  const findHeader = ({ methodName }) =>
    statements.find((statement) => statement.declaredMethod === methodName);
  const findStatement = ({ line }) => statements.find((statement) => statement.lastLine >= line);
  const calls = [];
  const steps = [];

  function addStep({ frames, fields, heap }, details) {
    const loops = calls.flatMap((call) => call.loops);
    const scope = getScope(frames, fields);
    steps.push({ ...details, call: calls.at(-1), frames, scope, loops, heap });
  }

  function handleCall(event, frame) {
    const caller = calls.at(-1);
    const { methodName, variables } = frame;
    const statement = findStatement(frame);
    calls.push({ methodName, caller, parameters: variables, variables, statement, loops: [] });
    if (caller) addStep(event, { kind: 'call', statement: caller.statement });
    else addStep(event, { kind: 'start', statement: findHeader(frame) });
  }

  function handleLine(event, frame) {
    const call = calls.at(-1);
    const { statement } = call;
    const nextStatement = findStatement(frame);
    // javac attributes the jump that leaves a block to the line of its closing brace.
    if (nextStatement === statement || (event.isJump && nextStatement.closesBlock)) return;

    call.loops = advanceLoops(call.loops, statement, nextStatement);
    // The header of a constructor runs only the implicit super().
    if (!statement.declaredMethod) {
      const conditionValue = statement.isCondition
        ? isInBlock(nextStatement, statement)
        : undefined;
      addStep(retainBlockVariables(event, call), { kind: 'line', statement, conditionValue });
    }
    call.statement = nextStatement;
    call.variables = frame.variables;
  }

  function handleReturn(event) {
    const { statement } = calls.at(-1);
    addStep(event, { kind: 'return', statement, returnValue: event.returnValue });
    calls.pop();
  }

  const handlerByKind = { call: handleCall, line: handleLine, return: handleReturn };
  for (const event of events) {
    // Lambdas and implicit constructors have no header, and count as part of their caller's line.
    if (event.frames.every(findHeader)) handlerByKind[event.kind](event, event.frames.at(-1));
  }
  return steps;
}
