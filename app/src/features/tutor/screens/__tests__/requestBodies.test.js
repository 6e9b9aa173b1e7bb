import { pressButton, pressSheetButton } from '../../../../../../test/support/actions';
import { getProblem, readContentFile } from '../../../../../../test/support/content';
import { readStoredData, renderApp } from '../../../../../../test/support/renderApp';
import { createSolvedProgressById } from '../../../../../../test/support/storedData';
import {
  askQuestion,
  requestHint,
  setUpStubProxy,
} from '../../../../../../test/support/tutorActions';
import {
  createHints,
  createStoredConversation,
  TWO_SUM_CONTEXT,
} from '../../../../../../test/support/tutorData';

const PROBLEM = getProblem('two-sum');
const CARD = readContentFile('flashcards.json').find(({ id }) => id === 'component-vs-bean');

const PROBLEM_FIELD = {
  title: PROBLEM.title,
  statement: PROBLEM.statement,
  codeTemplate: PROBLEM.codeTemplate,
  blanks: PROBLEM.blanks.map(({ id, answer, explanation }) => ({ id, answer, explanation })),
  approach: PROBLEM.approach,
};

const stubProxy = setUpStubProxy();

async function readInstallId() {
  return (await readStoredData('settings')).installId;
}

it('sends only installId, level and the problem as it stands for a hint', async () => {
  await renderApp({ route: '/problem/two-sum', proxyUrl: stubProxy.url });
  await pressButton('target + nums[i]');
  await pressSheetButton('Get hint');

  await requestHint('Nudge');

  const [firstBlank, ...emptyBlanks] = PROBLEM_FIELD.blanks;
  const blanks = [{ ...firstBlank, filledToken: 'target + nums[i]' }, ...emptyBlanks];
  expect(stubProxy.requests).toEqual([
    {
      path: '/hint',
      body: { installId: await readInstallId(), level: 1, problem: { ...PROBLEM_FIELD, blanks } },
    },
  ]);
});

it('sends only installId, question, history and card for a card chat', async () => {
  await renderApp({ route: '/card/component-vs-bean/chat', proxyUrl: stubProxy.url });

  await askQuestion('  Is <T> & "x" OK?\n');

  expect(stubProxy.requests[0].body).toEqual({
    installId: await readInstallId(),
    question: 'Is <T> & "x" OK?',
    history: [],
    card: { title: CARD.title, body: CARD.body, code: CARD.code },
  });
});

it('sends only installId, question, history, problem and hintLevel for a problem chat', async () => {
  const storedData = createStoredConversation(TWO_SUM_CONTEXT, ['Why?', 'Because.']);
  await renderApp({ route: '/problem/two-sum/chat', proxyUrl: stubProxy.url, storedData });

  await askQuestion('And then?');

  expect(stubProxy.requests[0].body).toEqual({
    installId: await readInstallId(),
    question: 'And then?',
    history: [
      { role: 'user', text: 'Why?' },
      { role: 'assistant', text: 'Because.' },
    ],
    problem: PROBLEM_FIELD,
    hintLevel: 0,
  });
});

it.each([
  [2, 'after two hints', { hints: createHints('two-sum', 2) }],
  [4, 'once the problem is solved', { progress: createSolvedProgressById([PROBLEM]) }],
])('sends hintLevel %i %s', async (expectedLevel, _condition, storedData) => {
  await renderApp({ route: '/problem/two-sum/chat', proxyUrl: stubProxy.url, storedData });

  await askQuestion('Why a map?');

  expect(stubProxy.requests[0].body.hintLevel).toBe(expectedLevel);
});
