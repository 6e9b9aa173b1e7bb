import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { parseDocument } from 'yaml';
import { z } from 'zod';

import { ContentError } from './ContentError.js';

const MAX_VALUE_LENGTH = 80;

function formatIssue(issue) {
  const field = z.core.toDotPath(issue.path) || '(root)';
  const json = JSON.stringify(issue.input) ?? 'undefined';
  const value = json.length > MAX_VALUE_LENGTH ? `${json.slice(0, MAX_VALUE_LENGTH)}…` : json;
  return `${field}: ${issue.message} (value: ${value})`;
}

/**
 * Reads the YAML or JSON file at `filePath` and returns it parsed by the zod `schema`. Throws a
 * ContentError with one line per fault, naming the file, the field and the value.
 */
export async function loadSource(filePath, schema) {
  const displayPath = path.relative(process.cwd(), filePath);
  const createError = (faults) =>
    new ContentError(faults.map((fault) => `${displayPath}: ${fault}`).join('\n'));

  const document = parseDocument(await readFile(filePath, 'utf8'));
  if (document.errors.length > 0) throw createError(document.errors.map((error) => error.message));

  let source;
  try {
    source = document.toJS();
  } catch (error) {
    // An unresolved alias is not among `document.errors`.
    throw createError([error.message]);
  }

  const result = schema.safeParse(source, { reportInput: true });
  if (!result.success) throw createError(result.error.issues.map(formatIssue));
  return result.data;
}
