import { render, screen } from '@testing-library/react-native';

import { PROBLEMS } from '../../../../../../test/support/content';
import { ThemeProvider } from '../../../../shared/context/ThemeContext';
import { getTrace } from '../../services/traceCatalog';
import { StepStatus } from '../StepStatus';
import { ValuesPanel } from '../ValuesPanel';

const UNFORMATTED_VALUE = /\[object |undefined|NaN|Infinity|\{"/;

function createStepView(trace, step) {
  return (
    <ThemeProvider>
      <StepStatus step={step} />
      <ValuesPanel trace={trace} step={step} />
    </ThemeProvider>
  );
}

/** Returns the texts, accessible names and SVG paths in the rendered `node`. */
function collectTexts(node) {
  if (typeof node === 'string') return [node];
  const { 'aria-label': label, d: path, content } = node.props;
  return [label, path, content, ...(node.children ?? []).flatMap(collectTexts)].filter(Boolean);
}

function renderEveryStep(trace) {
  render(createStepView(trace, trace.steps[0]));
  return trace.steps.flatMap((step) => {
    screen.rerender(createStepView(trace, step));
    return screen.toJSON().flatMap(collectTexts);
  });
}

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
