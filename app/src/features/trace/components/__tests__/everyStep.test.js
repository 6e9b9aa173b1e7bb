import { render, screen } from '@testing-library/react-native';

import { PROBLEMS } from '../../../../../../test/support/content';
import { PaletteProvider } from '../../../../shared/context/PaletteContext';
import { getTrace } from '../../services/traceCatalog';
import { StepStatus } from '../StepStatus';
import { ValuesPanel } from '../ValuesPanel';

const UNFORMATTED_VALUE = /\[object |undefined|NaN|Infinity|\{"/;

function createStepView(trace, step) {
  return (
    <PaletteProvider>
      <StepStatus step={step} />
      <ValuesPanel trace={trace} step={step} />
    </PaletteProvider>
  );
}

/** Adds the texts, accessible names and SVG paths of the rendered `nodes` to the Set `texts`. */
function collectTexts(nodes, texts) {
  for (const node of nodes) {
    if (typeof node === 'string') {
      texts.add(node);
    } else {
      texts.add(node.props['aria-label'] ?? node.props.d ?? node.props.content ?? '');
      collectTexts(node.children ?? [], texts);
    }
  }
}

function renderEveryStep(trace) {
  const texts = new Set();
  render(createStepView(trace, trace.steps[0]));
  for (const step of trace.steps) {
    screen.rerender(createStepView(trace, step));
    collectTexts(screen.toJSON(), texts);
  }
  return [...texts];
}

// React's development build captures a stack trace for each element, which dominates the run time.
beforeAll(() => {
  jest.replaceProperty(Error, 'stackTraceLimit', 0);
});
afterAll(() => jest.restoreAllMocks());

describe.each(PROBLEMS)('the trace of $id', ({ id, codeTemplate }) => {
  it('renders every step without an unformatted value', () => {
    const texts = renderEveryStep(getTrace(id));

    expect(texts.filter((text) => UNFORMATTED_VALUE.test(text))).toEqual([]);
  });

  it('highlights only whole statements of the solution', () => {
    const lines = codeTemplate.split('\n');
    const lastLines = getTrace(id).steps.map((step) => lines[step.lastLine - 1]);

    expect(lastLines.filter((line) => !/[;{}]( \/\/.*)?$/.test(line))).toEqual([]);
  });
});
