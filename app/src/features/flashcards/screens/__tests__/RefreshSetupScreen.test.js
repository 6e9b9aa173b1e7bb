import { fireEvent, screen } from '@testing-library/react-native';

import { getButton, pressButton, pressControl } from '../../../../../../test/support/actions';
import {
  pressTricky,
  startRefreshSession,
  typeQuery,
} from '../../../../../../test/support/feedActions';
import {
  CARDS,
  createCardReviews,
  createTrickyReviews,
} from '../../../../../../test/support/flashcards';
import { readStoredData, relaunchApp, renderApp } from '../../../../../../test/support/renderApp';

function renderSetup(cardReviews = {}) {
  return renderApp({ route: '/refresh', storedData: { cardReviews } });
}

describe('session options', () => {
  it('remembers the session length across a relaunch', async () => {
    await renderSetup();
    await pressControl('radio', /^20 cards/);

    await relaunchApp({ route: '/refresh' });

    expect(screen.getByRole('radio', { name: /^20 cards/ })).toBeChecked();
  });

  it('shows how many tricky and new cards the deck will hold', async () => {
    await renderSetup(createTrickyReviews(CARDS.slice(0, 3)));

    expect(screen.getByLabelText('In this session')).toHaveTextContent(
      /Tricky cards come first3.*Then new cards7$/,
    );
  });

  it('offers cards to revisit once every card was seen', async () => {
    await renderSetup(createCardReviews(CARDS));

    expect(screen.getByLabelText('In this session')).toHaveTextContent(/Cards to revisit10$/);
  });

  it.each([
    [10, 'To see other cards, pick a longer session or unflag the ones you know.'],
    [20, 'To see other cards, unflag the ones you know.'],
  ])('advises when %i tricky cards fill the deck', async (trickyCount, expectedAdvice) => {
    await renderSetup(createTrickyReviews(CARDS.slice(0, trickyCount)));

    expect(screen.getByText('Tricky cards fill this session')).toBeOnTheScreen();
    expect(screen.getByText(expectedAdvice)).toBeOnTheScreen();
  });

  it('lists the cards of a topic', async () => {
    await renderSetup();
    await pressButton('Spring Core');

    expect(screen.getByText('20 cards')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Bean scopes, Spring Core' })).toBeOnTheScreen();
  });
});

describe('search', () => {
  beforeEach(() => renderSetup());

  it('highlights the match', async () => {
    await typeQuery('@bean');

    expect(screen.getAllByText('@Bean')[0]).toHaveStyle({ backgroundColor: '#FDEFD9' });
  });

  it('opens the touched result when the results reorder during the press', async () => {
    await typeQuery('component');
    const touchedResult = getButton('@Component vs @Bean, Spring Core');
    await typeQuery('component bean');

    fireEvent.press(touchedResult);

    expect(screen).toHavePathname('/card/component-vs-bean');
  });

  it('says when no card matches', async () => {
    await typeQuery('zzzz');

    expect(screen.getByText('No cards match')).toBeOnTheScreen();
  });

  it('treats a whitespace-only query as empty', async () => {
    await typeQuery('   ');

    expect(screen.getByRole('button', { name: 'Start 10 cards' })).toBeOnTheScreen();
  });

  it('returns to the session options when it is cleared', async () => {
    await typeQuery('bean');
    await pressButton('Clear search');

    expect(screen.getByRole('button', { name: 'Start 10 cards' })).toBeOnTheScreen();
  });
});

describe('a card opened from search', () => {
  beforeEach(async () => {
    await renderSetup();
    await typeQuery('component bean');
    await pressButton('@Component vs @Bean, Spring Core');
  });

  it('does not count as seen', async () => {
    expect(await readStoredData('cardReviews')).toEqual({});
  });

  it('opens its chat from Ask AI', async () => {
    await pressButton('Ask AI');

    expect(screen).toHavePathname('/card/component-vs-bean/chat');
  });

  it('leads the next session once it is flagged', async () => {
    await pressTricky();
    await pressButton('Back');
    await pressButton('Clear search');
    await startRefreshSession(5);

    expect(screen.getByRole('heading')).toHaveTextContent('@Component vs @Bean');
  });
});

it.each(['/card/unknown', '/card/unknown/chat', '/refresh/topic/Unknown'])(
  'shows the not-found screen at %s',
  async (route) => {
    await renderApp({ route });

    expect(screen.getByText('We can’t find that page')).toBeOnTheScreen();
  },
);
