import { tapButton } from './actions.js';
import { createWallet } from '../tutorData.js';

/** Returns a `wallet` record that has spent today's free hints in the browser's time zone. */
export function createTodaysWallet(overrides) {
  // The Swedish locale formats a date as yyyy-MM-dd.
  const dailyGrantDate = new Date().toLocaleDateString('sv', { timeZone: 'Europe/Berlin' });
  return createWallet({ dailyGrantDate, ...overrides });
}

export function typeQuestion(page, question) {
  return page.getByRole('textbox', { name: 'Your question' }).fill(question);
}

export async function submitQuestion(page, question) {
  await typeQuestion(page, question);
  await tapButton(page, 'Send');
}
