import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { getAnswers } from './content';
import { advanceTime } from './renderApp';

// Longer than a sheet's animation and than any double-tap guard.
export const TRANSITION_DURATION_MS = 1000;

export function getButton(name) {
  return screen.getByRole('button', { name });
}

/** Presses the control with `role` whose accessible name matches `name`. */
export async function pressControl(role, name) {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime(0);
}

export function pressButton(name) {
  return pressControl('button', name);
}

export function pressTab(name) {
  return pressControl(Platform.select({ ios: 'button', android: 'tab' }), name);
}

/** Presses the button `name`, and lets the sheet that it opens or hides finish its animation. */
export async function pressSheetButton(name) {
  await pressButton(name);
  await advanceTime(TRANSITION_DURATION_MS);
}

export async function pressTokens(tokens) {
  for (const token of tokens) await pressButton(token);
}

/** Fills the open problem `problemId` with its answers and presses Check. */
export async function solveProblem(problemId) {
  await pressTokens(getAnswers(problemId));
  await pressButton('Check');
  await advanceTime(TRANSITION_DURATION_MS);
}
