import AsyncStorage from '@react-native-async-storage/async-storage';
import * as fc from 'fast-check';

import { createFakeAdService } from '../../../../../../dev/app/ads/createFakeAdService';
import { readStoredData } from '../../../../../../test/support/renderApp';
import {
  grantTodaysHints,
  launchTutorStores,
  requestProblemHint,
} from '../../../../../../test/support/tutorStores';
import { getAvailableHintCount } from '../../../wallet';
import { playRewardedAd } from '../../../wallet/stores/rewardedAdStore';
import { fetchReply } from '../../services/proxyClient';
import { loadLatestPages } from '../conversationStore';
import { sendQuestion } from '../questionActions';
import { resetTutor } from '../resetTutor';

// Only the network is replaced, so that a step decides when and how each request ends.
jest.mock('../../services/proxyClient', () => ({ fetchReply: jest.fn() }));

const PROXY_URL = 'http://proxy.invalid';
const HOUR_MS = 3_600_000;
const PROBLEM_IDS = [
  'two-sum',
  'valid-anagram',
  'coin-change',
  'word-break',
  'flood-fill',
  'lru-cache',
];
const TIME_ZONES = ['Europe/Berlin', 'America/New_York', 'Pacific/Kiritimati', 'Pacific/Pago_Pago'];
const INSTANTS_BEFORE_DST_CHANGE = ['2027-03-27T22:30Z', '2027-10-30T21:30Z', '2027-03-14T04:30Z'];

// Jest gives each test file a copy of process.env, and only the original changes the time zone.
const { env: nodeEnvironment } = process.getBuiltinModule('node:process');
const DEFAULT_TIME_ZONE = nodeEnvironment.TZ;

/** The resolve functions of the requests in flight, oldest first. */
const openRequests = new Set();

function holdRequest({ signal }) {
  return new Promise((resolve) => {
    function settleRequest(result) {
      openRequests.delete(settleRequest);
      resolve(result);
    }
    openRequests.add(settleRequest);
    signal.addEventListener('abort', () => settleRequest({ errorCode: 'request_failed' }));
  });
}

async function applyDateChange({ hintBalance, freeHintCount, dailyGrantDate }) {
  await grantTodaysHints();
  // The Swedish locale formats a date as yyyy-MM-dd.
  const isLaterDate = new Date().toLocaleDateString('sv') > dailyGrantDate;
  return isLaterDate ? Math.min(5 - freeHintCount, 20 - hintBalance) : 0;
}

/** Each action runs a step on the stores, and returns the expected change of the stored balance. */
const ACTIONS = {
  requestHint({ problemId }) {
    requestProblemHint(PROXY_URL, problemId);
    return 0;
  },
  async askQuestion({ problemId }) {
    await loadLatestPages(`problem:${problemId}`);
    const context = { contextType: 'problem', contextId: problemId };
    sendQuestion({ proxyUrl: PROXY_URL, context, question: 'Why?' });
    return 0;
  },
  deliverReplies() {
    const replyCount = openRequests.size;
    openRequests.forEach((settleRequest) => settleRequest({ text: 'A reply' }));
    return -replyCount;
  },
  failOldestRequest() {
    const [settleRequest] = openRequests;
    settleRequest?.({ errorCode: 'refused' });
    return 0;
  },
  reachTimeout() {
    jest.advanceTimersByTime(20_000);
    return 0;
  },
  async playAd({ adEvents }, { hintBalance, adRewardsToday }) {
    const adService = createFakeAdService();
    playRewardedAd(adService);
    await jest.advanceTimersByTimeAsync(0);
    adEvents.forEach((eventName) => adService.emitEvent(eventName));
    const isRewarded = adEvents.includes('rewardEarned') && adRewardsToday < 5;
    return isRewarded ? Math.min(3, 20 - hintBalance) : 0;
  },
  async relaunchApp() {
    openRequests.clear();
    await launchTutorStores();
    return 0;
  },
  async resetProgress() {
    await resetTutor();
    return 0;
  },
  shiftClock({ hourCount }, wallet) {
    jest.setSystemTime(Date.now() + hourCount * HOUR_MS);
    return applyDateChange(wallet);
  },
  changeTimeZone({ timeZone }, wallet) {
    nodeEnvironment.TZ = timeZone;
    expect(Intl.DateTimeFormat().resolvedOptions().timeZone).toBe(timeZone);
    return applyDateChange(wallet);
  },
};

const stepArbitrary = fc.record({
  // Spending is drawn more often, so that runs reach a balance of 0 as well as 20.
  actionName: fc.oneof(
    fc.constantFrom(...Object.keys(ACTIONS)),
    fc.constantFrom('requestHint', 'askQuestion', 'deliverReplies', 'playAd'),
  ),
  problemId: fc.constantFrom(...PROBLEM_IDS),
  hourCount: fc.integer({ min: -72, max: 72 }),
  timeZone: fc.constantFrom(...TIME_ZONES),
  adEvents: fc.constantFrom(
    ['rewardEarned', 'rewardEarned', 'closed'],
    ['closed', 'rewardEarned'],
    ['closed'],
    ['failed'],
  ),
});

async function verifyStep(step) {
  const previousWallet = await readStoredData('wallet');
  const expectedChange = await ACTIONS[step.actionName](step, previousWallet);
  await jest.advanceTimersByTimeAsync(0);

  const { hintBalance } = await readStoredData('wallet');
  expect(hintBalance).toBe(previousWallet.hintBalance + expectedChange);
  expect(getAvailableHintCount()).toBe(hintBalance - openRequests.size);
  expect(getAvailableHintCount()).toBeGreaterThanOrEqual(0);
  expect(hintBalance).toBeLessThanOrEqual(20);
  return hintBalance;
}

async function verifyRun(startInstant, steps, observedBalances) {
  nodeEnvironment.TZ = DEFAULT_TIME_ZONE;
  jest.setSystemTime(new Date(startInstant));
  await AsyncStorage.clear();
  await ACTIONS.relaunchApp();
  for (const step of steps) observedBalances.add(await verifyStep(step));
}

afterEach(() => {
  nodeEnvironment.TZ = DEFAULT_TIME_ZONE;
});

it('keeps the balance within 0 to 20 and charges only delivered replies', async () => {
  fetchReply.mockImplementation(holdRequest);
  const observedBalances = new Set();

  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...INSTANTS_BEFORE_DST_CHANGE),
      fc.array(stepArbitrary, { maxLength: 80, size: 'max' }),
      (startInstant, steps) => verifyRun(startInstant, steps, observedBalances),
    ),
    { seed: 20270111, numRuns: 100 },
  );

  expect([...observedBalances]).toEqual(expect.arrayContaining([0, 20]));
});
