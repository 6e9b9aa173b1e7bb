import { startDevProxy } from '../../dev/proxy/startDevProxy.js';
import { getButton, openApp, tapButton, tapTokens } from '../support/browser/actions.js';
import { captureScreen } from '../support/browser/captureScreen.js';
import { routeProxyRequests, test } from '../support/browser/fixtures.js';
import { submitQuestion, typeQuestion } from '../support/browser/tutorActions.js';
import { LONGEST_PROBLEM } from '../support/content.js';
import { LOOPBACK_HOST } from '../support/loopbackServer.js';
import { createHints, createStoredConversation, createWallet } from '../support/tutorData.js';

const PROBLEM_ROUTE = '/problem/two-sum';
const CHAT_ROUTE = '/card/component-vs-bean/chat';

const STORED_CHAT = createStoredConversation(
  { contextType: 'card', contextId: 'component-vs-bean' },
  [
    'Can I put @Bean on a class?',
    'No. `@Bean` goes on a method, and Spring registers what the method returns.',
  ],
);

test.describe('with the scripted tutor', () => {
  let devProxy;

  test.beforeEach(async ({ page }) => {
    devProxy = await startDevProxy({ port: 0, environment: { HOST: LOOPBACK_HOST } });
    await routeProxyRequests(page, `http://${LOOPBACK_HOST}:${devProxy.address().port}`);
  });

  test.afterEach(() => devProxy.close());

  test('each hint level', { tag: '@tablet' }, async ({ page }) => {
    await openApp(page, { route: PROBLEM_ROUTE });
    await tapTokens(page, ['target - nums[i]']);
    await tapButton(page, 'Get hint');
    await captureScreen(page, 'hint-none');

    for (const level of [1, 2, 3, 4]) {
      await tapButton(page, /· 1 hint$/);
      await captureScreen(page, `hint-level-${level}`);
    }
  });

  test('level 4 of the longest problem', async ({ page }) => {
    const storedData = { hints: createHints(LONGEST_PROBLEM.id, 3) };
    await openApp(page, { route: `/problem/${LONGEST_PROBLEM.id}`, storedData });
    await tapButton(page, 'Get hint');
    await tapButton(page, 'Get guided code · 1 hint');
    await captureScreen(page, 'hint-level-4-long');
  });

  test('a chat from empty to a reply with code', { tag: '@tablet' }, async ({ page }) => {
    await openApp(page, { route: CHAT_ROUTE });
    await captureScreen(page, 'chat-empty');

    await tapButton(page, 'Can you show me an example?');
    await captureScreen(page, 'chat-reply');

    await typeQuestion(page, 'Which one wins if both exist? '.repeat(17).slice(0, 499) + '?');
    await captureScreen(page, 'chat-500-characters');
  });
});

test.describe('with a failing proxy', () => {
  test.use({ expectedConsoleError: /status of 422/ });

  test('a refused hint, then a pending one', async ({ page, stubProxy }) => {
    stubProxy.setMode('refuse');
    await openApp(page, { route: PROBLEM_ROUTE });
    await tapButton(page, 'Get hint');
    await tapButton(page, 'Nudge');
    await captureScreen(page, 'hint-error');

    stubProxy.setMode('hang');
    await page.reload();
    await tapButton(page, 'Get hint');
    await tapButton(page, 'Nudge');
    await captureScreen(page, 'hint-loading');

    await tapButton(page, 'Close');
    await captureScreen(page, 'problem-hint-pending');
  });

  test('a failed question, then its pending retry', async ({ page, stubProxy }) => {
    stubProxy.setMode('refuse');
    await openApp(page, { route: CHAT_ROUTE, storedData: STORED_CHAT });
    await submitQuestion(page, 'Because I can’t edit JDK classes?');
    await captureScreen(page, 'chat-failed');

    stubProxy.setMode('hang');
    await page.reload();
    await tapButton(page, 'Retry');
    await captureScreen(page, 'chat-pending');
  });
});

test('the hint sheet while a chat reply is pending', async ({ page, stubProxy }) => {
  stubProxy.setMode('hang');
  await openApp(page, { route: PROBLEM_ROUTE });
  await tapButton(page, 'Get hint');
  await tapButton(page, 'Ask AI a question');
  await submitQuestion(page, 'Why a map?');
  await tapButton(page, 'Back');
  await tapButton(page, 'Get hint');
  await captureScreen(page, 'hint-chat-pending');
});

test('the hint sheet at balance 0, then after a failed ad', async ({ page }) => {
  const storedData = { wallet: createWallet(), hints: createHints('two-sum', 1) };
  await openApp(page, { route: PROBLEM_ROUTE, storedData });
  await tapButton(page, 'Get hint');
  await captureScreen(page, 'hint-balance-0');

  await tapButton(page, 'Watch ad for +3 hints');
  await captureScreen(page, 'ad-dev-panel');

  await tapButton(page, /^Fail the ad/);
  await captureScreen(page, 'hint-ad-failed');
});

test('the hint sheet at the daily ad limit, then offline', async ({ page, context }) => {
  const storedData = { wallet: createWallet({ adRewardsToday: 5 }) };
  await openApp(page, { route: PROBLEM_ROUTE, storedData });
  await tapButton(page, 'Get hint');
  await captureScreen(page, 'hint-ad-limit');

  await context.setOffline(true);
  await captureScreen(page, 'hint-offline');
});

test('a chat at balance 0, then offline', async ({ page, context }) => {
  const storedData = { ...STORED_CHAT, wallet: createWallet() };
  await openApp(page, { route: CHAT_ROUTE, storedData });
  await typeQuestion(page, 'What about @Service?');
  await captureScreen(page, 'chat-balance-0');

  await context.setOffline(true);
  await captureScreen(page, 'chat-offline');
});

test('the balance details and the house ads', { tag: '@tablet' }, async ({ page }) => {
  await openApp(page);
  await tapButton(page, '5 hints');
  await captureScreen(page, 'balance-details');

  await tapButton(page, 'Watch ad for +3 hints');
  await tapButton(page, 'Play the house ad');
  await captureScreen(page, 'ad-playing');

  await tapButton(page, 'Close ad');
  await captureScreen(page, 'ad-confirm-close');

  await tapButton(page, 'Leave without hints');
  await tapButton(page, 'Watch ad for +3 hints');
  await tapButton(page, 'Play the house ad');
  await getButton(page, 'Back to practice').waitFor();
  await captureScreen(page, 'ad-rewarded');
});
