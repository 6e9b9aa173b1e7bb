// A brace after "=" or "]" opens an array initializer, which the next line continues.
const STATEMENT_END = /(;|\}|(?<![=\]] )\{)$/;
const METHOD_HEADER = /^(?:[\w<>[\], ]+ )?(\w+)\(.*\) \{$/;
const CONDITION_HEADER = /^(\} else )?(if|while) \(.*\{$/;
const FOR_EACH_HEADER = /^for \(.+ (\w+) : (\w+)(?:\.toCharArray\(\))?\)/;

function groupLines(code) {
  const groups = [];
  code.split('\n').forEach((line, index) => {
    const text = line.replace(/\/\/[^"]*$/, '').trim();
    if (text === '') return;
    const openGroup = groups.at(-1);
    if (openGroup && !STATEMENT_END.test(openGroup.text)) {
      openGroup.text += ` ${text}`;
      openGroup.lastLine = index + 1;
    } else {
      groups.push({ text, indent: line.search(/\S/), firstLine: index + 1, lastLine: index + 1 });
    }
  });
  return groups;
}

/**
 * Splits `code` into statements and block headers, each from `firstLine` to `lastLine`, counted
 * from 1. The block of a header ends before `blockEndLine`.
 */
export function parseStatements(code) {
  return groupLines(code).map(({ text, indent, firstLine, lastLine }, index, groups) => {
    const [, elementName, collectionName] = text.match(FOR_EACH_HEADER) ?? [];
    return {
      firstLine,
      lastLine,
      blockEndLine: groups.slice(index + 1).find((group) => group.indent <= indent)?.firstLine,
      declaredMethod: text.match(METHOD_HEADER)?.[1],
      forEach: elementName && { elementName, collectionName },
      isCondition: CONDITION_HEADER.test(text),
      isForHeader: text.startsWith('for ('),
      closesBlock: text.startsWith('}'),
    };
  });
}

/** Returns whether `statement` is inside the block that `header` opens. */
export function isInBlock(statement, header) {
  return statement.firstLine > header.lastLine && statement.firstLine < header.blockEndLine;
}
