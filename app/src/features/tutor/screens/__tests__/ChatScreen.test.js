import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { getButton, pressButton, pressSheetButton } from '../../../../../../test/support/actions';
import { disconnectNetwork } from '../../../../../../test/support/device';
import { advanceTime, relaunchApp, renderApp } from '../../../../../../test/support/renderApp';
import { STUB_CHAT_TEXT } from '../../../../../../test/support/stubProxy';
import {
  askQuestion,
  emitAdEvents,
  getShownBalance,
  setUpStubProxy,
  submitQuestion,
  typeQuestion,
  waitForRequestEnd,
  waitUntil,
} from '../../../../../../test/support/tutorActions';
import {
  createStoredConversation,
  createWallet,
  TWO_SUM_CONTEXT,
} from '../../../../../../test/support/tutorData';

const ROUTE = '/problem/two-sum/chat';
const STORED_CHAT = createStoredConversation(TWO_SUM_CONTEXT, ['Why a map?', 'Lookups are fast.']);

const stubProxy = setUpStubProxy();

function renderChat(storedData) {
  return renderApp({ route: ROUTE, proxyUrl: stubProxy.url, storedData });
}

describe('an empty chat', () => {
  beforeEach(() => renderChat());

  it('says that questions go to an AI model', () => {
    expect(screen.getByText(/go to an AI model, so leave out personal details/)).toBeOnTheScreen();
  });

  it('offers three starter questions', () => {
    expect(screen.getAllByRole('button', { name: /\?$/ })).toHaveLength(3);
  });

  it('answers a starter question for one hint', async () => {
    await pressButton('What is the key idea here?');
    await waitForRequestEnd();

    expect(screen.getByText(STUB_CHAT_TEXT)).toBeOnTheScreen();
    expect(getShownBalance()).toBe(4);
  });
});

describe('the input', () => {
  beforeEach(() => renderChat());

  it('clears when its question is sent', async () => {
    await askQuestion('Why a map?');

    expect(screen.getByLabelText('Your question')).toHaveDisplayValue('');
  });

  it('cannot send whitespace', () => {
    typeQuestion(' \n\t ');

    expect(getButton('Send')).toBeDisabled();
  });

  it('accepts 500 characters, not counting the whitespace around them', () => {
    typeQuestion('a'.repeat(500).padEnd(510));

    expect(screen.getByText('500/500')).toBeOnTheScreen();
    expect(getButton('Send')).toBeEnabled();
  });

  it('asks to shorten a question above 500 UTF-16 code units', () => {
    typeQuestion('🙂'.repeat(251));

    expect(screen.getByText('502/500')).toBeOnTheScreen();
    expect(screen.getByText('Shorten your question')).toBeOnTheScreen();
    expect(getButton('Send')).toBeDisabled();
  });
});

it('keeps the draft when the learner leaves and returns', async () => {
  await renderApp({ route: '/card/component-vs-bean', proxyUrl: stubProxy.url });
  await pressButton('Ask AI');
  typeQuestion('Half a thought');

  await pressButton('Back');
  await pressButton('Ask AI');

  expect(screen.getByDisplayValue('Half a thought')).toBeOnTheScreen();
});

it('renders a reply as Markdown and a question as plain text', async () => {
  await renderChat(createStoredConversation(TWO_SUM_CONTEXT, ['**question**', '**reply**']));
  // FlashList draws the rows above the last one in a later frame.
  await advanceTime(100);

  expect(screen.getByText('**question**')).toBeOnTheScreen();
  expect(screen.getByText('reply')).toBeOnTheScreen();
});

it('shows generics, operators, HTML and links in a reply as typed', async () => {
  const reply = 'Map<String, List<Integer>>, a * b * c, <b>x</b> and [docs](docs.html)';

  await renderChat(createStoredConversation(TWO_SUM_CONTEXT, ['Why?', reply]));

  expect(screen.getByText(reply)).toBeOnTheScreen();
});

describe('a failed message', () => {
  beforeEach(async () => {
    stubProxy.setMode('refuse');
    await renderChat();
    await askQuestion('Why a map?');
  });

  it('stays marked and costs nothing', () => {
    expect(screen.getByText('Not sent')).toBeOnTheScreen();
    expect(getShownBalance()).toBe(5);
  });

  it('costs nothing when Retry fails', async () => {
    await pressButton('Retry');
    await waitForRequestEnd();

    expect(getShownBalance()).toBe(5);
  });

  describe('when Retry succeeds', () => {
    beforeEach(async () => {
      stubProxy.setMode('ok');
      await pressButton('Retry');
      await waitForRequestEnd();
    });

    it('replaces the failure with the reply', () => {
      expect(screen.getByText(STUB_CHAT_TEXT)).toBeOnTheScreen();
      expect(screen.queryByText('Not sent')).toBeNull();
    });

    it('costs one hint', () => {
      expect(getShownBalance()).toBe(4);
    });
  });
});

it('marks a pending message failed, at no cost, after the app is killed', async () => {
  stubProxy.setMode('hang');
  await renderChat();
  await submitQuestion('Why a map?');
  await waitUntil(() => stubProxy.requests.length === 1);

  await relaunchApp({ route: ROUTE, proxyUrl: stubProxy.url });

  expect(getButton('Retry')).toBeEnabled();
  expect(getShownBalance()).toBe(5);
});

describe('at balance 0', () => {
  it('shows earlier messages but cannot send', async () => {
    await renderChat({ ...STORED_CHAT, wallet: createWallet() });

    typeQuestion('And then?');

    expect(screen.getByText('Lookups are fast.')).toBeOnTheScreen();
    expect(getButton('Send')).toBeDisabled();
  });

  it('keeps the draft through an ad', async () => {
    const { adService } = await renderChat({ wallet: createWallet() });
    typeQuestion('And then?');

    await pressSheetButton('Watch ad for +3 hints');
    await emitAdEvents(adService, 'rewardEarned', 'closed');

    expect(screen.getByDisplayValue('And then?')).toBeOnTheScreen();
    expect(getButton('Send')).toBeEnabled();
  });
});

it('opens offline when it has messages, but cannot send', async () => {
  const context = { contextType: 'card', contextId: 'component-vs-bean' };
  const storedData = createStoredConversation(context, ['Why?', 'Because.']);
  await disconnectNetwork();
  await renderApp({ route: '/card/component-vs-bean', proxyUrl: stubProxy.url, storedData });

  await pressButton('Needs connection');
  typeQuestion('And then?');

  expect(screen.getByText('Because.')).toBeOnTheScreen();
  expect(getButton('Send')).toBeDisabled();
});

it('says that the tutor is unavailable without a proxyUrl', async () => {
  await renderApp({ route: ROUTE, proxyUrl: undefined });

  typeQuestion('Why a map?');

  expect(screen.getByText('The tutor is unavailable')).toBeOnTheScreen();
  expect(getButton('Send')).toBeDisabled();
});

it('offers a retry when the conversation cannot be read', async () => {
  AsyncStorage.getAllKeys.mockRejectedValueOnce(new Error('Read failed'));
  await renderChat(STORED_CHAT);

  await pressButton('Try again');

  expect(screen.getByText('Lookups are fast.')).toBeOnTheScreen();
});
