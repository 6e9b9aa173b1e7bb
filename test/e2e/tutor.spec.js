import { getButton, openApp, solveProblem, tapButton } from '../support/browser/actions.js';
import { expect, test } from '../support/browser/fixtures.js';
import { prepareDrag } from '../support/browser/touch.js';
import { submitQuestion } from '../support/browser/tutorActions.js';
import { STUB_CHAT_TEXT, STUB_HINT_TEXTS } from '../support/stubProxy.js';
import {
  createMessageTexts,
  createStoredConversation,
  TWO_SUM_CONTEXT,
} from '../support/tutorData.js';

const CHAT_ROUTE = '/problem/two-sum/chat';

function scrollUpTo(page, message) {
  return expect(async () => {
    await page.mouse.wheel(0, -400);
    await message.waitFor({ timeout: 200 });
  }).toPass({ intervals: [0] });
}

test('refunds the hint after waiting the real 20 s for a hanging proxy', async ({
  page,
  stubProxy,
}) => {
  stubProxy.setMode('hang');
  await openApp(page, { route: CHAT_ROUTE });

  await submitQuestion(page, 'Why a map?');
  await expect(getButton(page, '4 hints')).toBeVisible();

  await expect(page.getByText('The tutor took too long.')).toBeInViewport({ timeout: 60_000 });
  await expect(getButton(page, '5 hints')).toBeVisible();
  await expect(getButton(page, 'Retry')).toBeEnabled();
});

test('stores one charge for a double tap on a hint', async ({ page, stubProxy }) => {
  await openApp(page, { route: '/problem/two-sum' });
  await tapButton(page, 'Get hint');

  await getButton(page, 'Get nudge · 1 hint').dblclick();
  await expect(page.getByText(STUB_HINT_TEXTS[1])).toBeInViewport();
  await page.reload();

  await expect(getButton(page, '4 hints')).toBeVisible();
  expect(stubProxy.requests).toHaveLength(1);
});

test('closes the hint sheet when its title is dragged down', async ({ page }) => {
  await openApp(page, { route: '/problem/two-sum' });
  await tapButton(page, 'Get hint');
  const title = page.getByText('Work it out, step by step');
  // A trial tap waits until the sheet has stopped moving.
  await title.tap({ trial: true });
  const sendDrag = await prepareDrag(page, { ...(await title.boundingBox()), offsetY: 160 });

  await sendDrag();

  await expect(title).toBeHidden();
});

test('keeps the first try when a hint arrives unseen, after its sheet has closed', async ({
  page,
}) => {
  const heldRoute = new Promise((resolve) => page.route(/:\d+\/hint$/, resolve));
  await openApp(page, { route: '/problem/two-sum' });
  await tapButton(page, 'Get hint');
  await tapButton(page, 'Nudge');
  await tapButton(page, 'Close');
  await getButton(page, 'Nudge').waitFor({ state: 'detached' });

  await (await heldRoute).fulfill({ json: { text: 'A late nudge' } });
  await page.waitForFunction(() => 'hints' in localStorage);
  await solveProblem(page, 'two-sum');

  await expect(page.getByText('First try')).toBeVisible();
});

test('saves a reply that arrives after the learner has left the chat', async ({ page }) => {
  const heldRoute = new Promise((resolve) => page.route(/:\d+\/chat$/, resolve));
  await openApp(page, { route: '/card/component-vs-bean' });
  await tapButton(page, 'Ask AI');
  await submitQuestion(page, 'Why?');
  await tapButton(page, 'Back');

  await (await heldRoute).fulfill({ json: { text: 'A late reply' } });
  await tapButton(page, 'Ask AI');
  await page.getByText('A late reply').waitFor();
  await page.reload();

  await expect(page.getByText('A late reply')).toBeInViewport();
});

test.describe('a conversation of 10,000 messages', () => {
  test.beforeEach(async ({ page }) => {
    const storedData = createStoredConversation(TWO_SUM_CONTEXT, createMessageTexts(10_000));
    await openApp(page, { route: CHAT_ROUTE, storedData });
    await expect(page.getByText('Message 10000')).toBeInViewport();
    await page.mouse.move(200, 400);
  });

  test('loads messages before the last 100 as the learner scrolls up', async ({ page }) => {
    const earlierMessage = page.getByText(/^Message 9[0-8]\d\d$/).first();

    await scrollUpTo(page, earlierMessage);

    await expect(earlierMessage).toBeVisible();
  });

  test('scrolls from earlier messages to a new reply', async ({ page, stubProxy }) => {
    await scrollUpTo(page, page.getByText(/^Message 99[0-6]\d$/).first());

    await submitQuestion(page, 'And then?');

    await expect(page.getByText(STUB_CHAT_TEXT)).toBeInViewport({ ratio: 0.99 });
    expect(stubProxy.requests[0].body.history.at(-1).text).toBe('Message 10000');
  });
});
