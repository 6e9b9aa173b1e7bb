import { tapButton } from './actions.js';

export function typeQuestion(page, question) {
  return page.getByRole('textbox', { name: 'Your question' }).fill(question);
}

export async function submitQuestion(page, question) {
  await typeQuestion(page, question);
  await tapButton(page, 'Send');
}
