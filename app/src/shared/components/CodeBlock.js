import { memo } from 'react';

import { CodeLine } from './CodeLine';
import { CodeSurface } from './CodeSurface';
import { useCodeLines } from '../hooks/useCodeLines';

/** Highlighted Java `code`. With `BlankComponent`, `code` is a template and its blanks are drawn. */
export const CodeBlock = memo(function CodeBlock({ code, BlankComponent }) {
  const { lines, indentWidth } = useCodeLines(code);

  return (
    <CodeSurface>
      {lines.map((line, index) => (
        <CodeLine
          key={index}
          line={line}
          indentWidth={indentWidth}
          BlankComponent={BlankComponent}
        />
      ))}
    </CodeSurface>
  );
});
