import path from 'node:path';

import { ContentError } from '../ContentError.js';
import { listFiles } from '../listFiles.js';
import { loadSource } from '../loadSource.js';
import { CONTENT_DIRECTORY } from '../paths.js';
import { problemSchema } from './problemSchema.js';
import { syllabusSchema } from './syllabusSchema.js';

/**
 * Merges each syllabus entry in `contentDirectory` with its YAML source. Returns the valid
 * `problems` in plan order, and `loadFaults`: a Map from id to the reason that it is not among them.
 */
export async function loadProblems(contentDirectory = CONTENT_DIRECTORY) {
  const problemsDirectory = path.join(contentDirectory, 'problems');
  const syllabus = await loadSource(path.join(contentDirectory, 'syllabus.json'), syllabusSchema);
  const fileNames = await listFiles(problemsDirectory, /\.yaml$/);
  const unlistedIds = new Set(fileNames.map((fileName) => path.basename(fileName, '.yaml')));

  const problems = [];
  const loadFaults = new Map();
  for (const entry of syllabus) {
    const fileName = `${entry.id}.yaml`;
    unlistedIds.delete(entry.id);
    if (!fileNames.includes(fileName)) {
      loadFaults.set(
        entry.id,
        `syllabus.json: id "${entry.id}" has no source problems/${fileName}`,
      );
      continue;
    }
    try {
      const source = await loadSource(path.join(problemsDirectory, fileName), problemSchema);
      problems.push({ ...entry, ...source });
    } catch (error) {
      if (!(error instanceof ContentError)) throw error;
      loadFaults.set(entry.id, error.message);
    }
  }
  for (const id of unlistedIds) {
    loadFaults.set(id, `problems/${id}.yaml: id "${id}" is not in syllabus.json`);
  }
  return { problems, loadFaults };
}
