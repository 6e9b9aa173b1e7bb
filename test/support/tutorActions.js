import { act, fireEvent, screen } from '@testing-library/react-native';
import { setTimeout as sleepInRealTime } from 'node:timers/promises';

import { pressButton, TRANSITION_DURATION_MS } from './actions';
import { advanceTime } from './renderApp';
import { startStubProxy } from './stubProxy';

const POLL_INTERVAL_MS = 5;
const MAX_POLL_COUNT = 4000;

/** Starts a stub proxy for each test of the file. The returned object is the current one. */
export function setUpStubProxy() {
  const stubProxy = {};
  beforeEach(async () => {
    Object.assign(stubProxy, await startStubProxy());
  });
  afterEach(() => stubProxy.close());
  return stubProxy;
}

/** Lets network I/O run, without advancing the fake clock, until `predicate` returns true. */
export async function waitUntil(predicate) {
  for (let pollCount = 0; !predicate(); pollCount++) {
    if (pollCount === MAX_POLL_COUNT) throw new Error(`predicate stayed false: ${predicate}`);
    await act(() => sleepInRealTime(POLL_INTERVAL_MS));
  }
}

export function waitForRequestEnd() {
  return waitUntil(() => screen.queryByLabelText('The tutor is typing') === null);
}

/** Requests a hint with the button `name`, and waits until the next one can be requested. */
export async function requestHint(name) {
  await pressButton(name);
  await waitForRequestEnd();
  await advanceTime(TRANSITION_DURATION_MS);
}

export function typeQuestion(question) {
  fireEvent.changeText(screen.getByLabelText('Your question'), question);
}

export function submitQuestion(question) {
  typeQuestion(question);
  return pressButton('Send');
}

/** Sends `question` and waits for its reply or failure. */
export async function askQuestion(question) {
  await submitQuestion(question);
  await waitForRequestEnd();
}

/** Emits `eventNames` from the fake `adService`, and lets a hidden sheet return. */
export async function emitAdEvents(adService, ...eventNames) {
  for (const eventName of eventNames) await act(async () => adService.emitEvent(eventName));
  await advanceTime(TRANSITION_DURATION_MS);
}

/** Returns the number on the screen's balance badge, which a sheet or an ad may cover. */
export function getShownBalance() {
  const badges = screen.getAllByLabelText(/^\d+ hints?$/, { includeHiddenElements: true });
  return Number.parseInt(badges.at(-1).props.accessibilityLabel, 10);
}
