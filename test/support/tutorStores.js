import { getProblem } from './content';
import { resetStores } from './mockZustand';
import { loadHints, requestNextHint } from '../../app/src/features/tutor/stores/hintStore';
import { grantDailyHints, loadWallet } from '../../app/src/features/wallet/stores/walletStore';
import { getToday } from '../../app/src/shared/utils/localDate';

export function grantTodaysHints() {
  return grantDailyHints(getToday());
}

/** Discards all in-memory state, then loads the tutor's and the wallet's stores as a launch does. */
export async function launchTutorStores() {
  resetStores();
  await Promise.all([loadWallet(), loadHints()]);
  await grantTodaysHints();
}

/** Requests the next hint of `problemId`, with every blank empty. Resolves when the request ends. */
export function requestProblemHint(proxyUrl, problemId) {
  return requestNextHint({ proxyUrl, problem: getProblem(problemId), filled: {}, onReceive() {} });
}
