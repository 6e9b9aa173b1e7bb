import { fillStorage, offsetDate, seedRandom } from './initScripts.js';
import { getAnswers } from '../content.js';
import { getStorageEntries } from '../storedData.js';

/** Opens the preview at `route`. `storedData` fills the storage keys that are still empty. */
export async function openApp(page, { route = '/', storedData = {} } = {}) {
  await page.addInitScript(offsetDate, '2027-01-11T10:00:00+01:00');
  await page.addInitScript(seedRandom);
  await page.addInitScript(fillStorage, getStorageEntries(storedData));
  await page.goto(route);
}

export function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

export function tapButton(page, name) {
  return getButton(page, name).tap();
}

export async function tapTokens(page, tokens) {
  const pool = page.getByRole('group', { name: 'Tokens' });
  for (const token of tokens) await getButton(pool, token).first().tap();
}

/** Fills the open problem `problemId` with its answers and taps Check. */
export async function solveProblem(page, problemId) {
  await tapTokens(page, getAnswers(problemId));
  await tapButton(page, 'Check');
}
