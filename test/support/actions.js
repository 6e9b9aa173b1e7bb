import { fireEvent, screen } from '@testing-library/react-native';

import { getAnswers } from './content';
import { advanceTime } from './renderApp';

/** Presses the control with `role` whose accessible name matches `name`. */
export async function pressControl(role, name) {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime(0);
}

export function pressButton(name) {
  return pressControl('button', name);
}

export async function pressTokens(tokens) {
  for (const token of tokens) await pressButton(token);
}

/** Fills the open problem `problemId` with its answers and presses Check. */
export async function solveProblem(problemId) {
  await pressTokens(getAnswers(problemId));
  await pressButton('Check');
}
