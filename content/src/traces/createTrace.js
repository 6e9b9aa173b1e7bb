import { createCallTable } from './callTable.js';
import { createDiagramViews } from './diagrams/diagramViews.js';
import { findNodes } from './diagrams/findNodes.js';
import { encodeSlots, internValue } from './encodeSlots.js';
import { orderHashCollections } from './hashOrder.js';
import { formatHeapValue, isReference } from './heapValues.js';
import { getTracedTest } from './recordRuns.js';
import { createSteps } from './steps.js';
import { createVariableViews } from './variableViews.js';
import { formatInput, formatResult } from '../problems/displayValues.js';
import { fillTemplate, getAnswers } from '../problems/template.js';

function createViews(steps, { code, indexes }) {
  const nodes = steps.flatMap((step) => [...step.nodes.values()]);
  const nodeBySignature = new Map(nodes.map((node) => [node.signature, node]));
  const diagrams = [...nodeBySignature.values()].map((node) => createDiagramViews(steps, node));
  const objects = steps.flatMap((step) => step.heap);
  const context = {
    code,
    indexes,
    nodeSignatures: new Set(nodeBySignature.keys()),
    nestedIds: new Set(objects.flatMap((object) => object.elements ?? [])),
  };
  return steps.map((step, stepIndex) => [
    ...diagrams.map((views) => views[stepIndex]),
    ...createVariableViews(step, context),
  ]);
}

function findResultName({ scope, returnValue }) {
  return [...scope.values()].find(({ value }) => isReference(value) && value === returnValue)?.name;
}

function formatReturnValue(step) {
  const text = formatHeapValue(step.returnValue, step);
  return step.nodes.has(step.returnValue) ? `node ${text}` : text;
}

/** Returns `[kind, firstLine, lastLine]`, followed by the condition's or the returned value. */
function encodeAction(step) {
  const action = [step.kind, step.statement.firstLine, step.statement.lastLine];
  if (step.conditionValue !== undefined) return [...action, String(step.conditionValue)];
  if (step.returnValue !== undefined) return [...action, formatReturnValue(step)];
  return action;
}

function formatOutput(problem, actual, lastStep) {
  const { driver, resultParameter } = problem.judge;
  // A driver converts the result for its test, and the learner sees only the solution's code.
  if (driver && lastStep.returnValue !== undefined) return formatReturnValue(lastStep);
  const text = formatResult(problem, actual);
  return resultParameter ? `${resultParameter} = ${text}` : text;
}

/** Returns the trace of `problem`, as docs/traces.md describes it, from its recorded run. */
export function createTrace(problem, { events, result }) {
  const code = fillTemplate(problem.code, getAnswers(problem));
  const steps = orderHashCollections(createSteps(code, events)).map((step) => ({
    ...step,
    nodes: findNodes(step.heap),
  }));
  const viewsByStep = createViews(steps, { code, indexes: problem.trace?.indexes ?? {} });
  const { slots, changesByStep } = encodeSlots(viewsByStep, findResultName(steps.at(-1)));
  const { calls, callIndexes } = createCallTable(steps);
  const actions = [];

  return {
    input: formatInput(getTracedTest(problem)),
    output: formatOutput(problem, result.actual, steps.at(-1)),
    slots,
    calls,
    actions,
    steps: steps.map((step, stepIndex) => [
      internValue(actions, encodeAction(step)),
      callIndexes[stepIndex],
      ...changesByStep[stepIndex],
    ]),
  };
}
