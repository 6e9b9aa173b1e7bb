import { act, screen } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { router } from 'expo-router';

import { pressButton } from '../../../../../../test/support/actions';
import {
  dragUpWithoutVelocity,
  layOutDeck,
  pressPagingButton,
  pressTricky,
  startRefreshSession,
  swipeUp,
} from '../../../../../../test/support/feedActions';
import { FIRST_CARDS } from '../../../../../../test/support/flashcards';
import { readStoredData, renderApp } from '../../../../../../test/support/renderApp';

const [FIRST_CARD, SECOND_CARD] = FIRST_CARDS;

async function readReview(card) {
  return (await readStoredData('cardReviews'))[card.id];
}

async function startAnotherSession() {
  await pressButton('Close');
  await pressButton('Another 5 cards');
  await layOutDeck();
}

beforeEach(async () => {
  await renderApp({ route: '/refresh' });
  await startRefreshSession(5);
});

describe('seen cards', () => {
  it('stores the current card as seen at once, and no other', async () => {
    expect(Object.keys(await readStoredData('cardReviews'))).toEqual([FIRST_CARD.id]);
  });

  it('counts a card once when the learner pages back to it', async () => {
    await pressPagingButton('Next');
    await pressPagingButton('Previous');

    expect(screen.getByText('1 of 5')).toBeOnTheScreen();
    expect(await readReview(FIRST_CARD)).toMatchObject({ seenCount: 1, dueAfterSessions: 2 });
  });

  it('counts a card whose animation the next swipe interrupts', async () => {
    await swipeUp(2, 150);

    expect(await readReview(SECOND_CARD)).toMatchObject({ seenCount: 1 });
  });

  it('counts dueAfterSessions down once per session', async () => {
    await startAnotherSession();
    await swipeUp(2);

    expect(await readReview(FIRST_CARD)).toMatchObject({ dueAfterSessions: 1 });
  });
});

describe('the current card', () => {
  it.each([
    ['1 of 5', -500],
    ['1 of 5', 250],
    ['2 of 5', 500],
  ])('is %s after a drag of %i dp that ends at rest', async (position, distance) => {
    await dragUpWithoutVelocity(distance);

    expect(screen.getByText(position)).toBeOnTheScreen();
  });

  it('is the only one that a screen reader reaches', async () => {
    await swipeUp();

    expect(screen.getAllByRole('switch', { name: 'Tricky' })).toHaveLength(1);
  });

  it('plays a haptic when it is flagged', async () => {
    await pressTricky();

    expect(Haptics.impactAsync).toHaveBeenCalledTimes(1);
  });

  it('keeps its index when it is flagged', async () => {
    await swipeUp();
    await pressTricky();

    expect(screen.getByRole('switch', { name: 'Tricky' })).toBeChecked();
    expect(screen.getByRole('heading')).toHaveTextContent(SECOND_CARD.title);
    expect(screen.getByText('2 of 5')).toBeOnTheScreen();
  });

  it('opens its own chat from Ask AI', async () => {
    await swipeUp();
    await pressButton('Ask AI');

    expect(screen).toHavePathname(`/card/${SECOND_CARD.id}/chat`);
  });

  it('keeps its index after a visit to its chat', async () => {
    await swipeUp();
    await pressButton('Ask AI');
    await pressButton('Back');

    expect(screen.getByRole('heading')).toHaveTextContent(SECOND_CARD.title);
    expect(screen.getByText('2 of 5')).toBeOnTheScreen();
  });
});

describe('leaving early', () => {
  it('shows the summary so far', async () => {
    await swipeUp();
    await pressTricky();
    await pressButton('Close');

    expect(screen.getByLabelText('2 cards seen')).toBeOnTheScreen();
    expect(screen.getByLabelText('1 card flagged')).toBeOnTheScreen();
  });

  it('treats the back action of the system as Close', async () => {
    await act(async () => router.back());

    expect(screen.getByText('Session ended')).toBeOnTheScreen();
  });

  it('lets a second back action leave the summary', async () => {
    await act(async () => router.back());
    await act(async () => router.back());

    expect(screen).toHavePathname('/refresh');
  });

  it('does not count as a day of practice', async () => {
    await swipeUp(4);
    await pressButton('Close');

    expect(await readStoredData('streak')).toBeNull();
  });
});

describe('the summary', () => {
  it('follows Finish, which counts as a day of practice', async () => {
    await swipeUp(4);
    await pressPagingButton('Finish');

    expect(await readStoredData('streak')).toEqual({ dayCount: 1, lastActiveDate: '2027-01-11' });
  });

  it('counts only the cards of its own deck', async () => {
    await swipeUp();
    await startAnotherSession();
    await pressButton('Close');

    expect(screen.getByLabelText('1 card seen')).toBeOnTheScreen();
    expect(screen.getByText('You’ve now seen 3 of 200 cards')).toBeOnTheScreen();
  });

  it('opens a flagged card', async () => {
    await pressTricky();
    await pressButton('Close');
    await pressButton(new RegExp(FIRST_CARD.title));

    expect(screen).toHavePathname(`/card/${FIRST_CARD.id}`);
  });

  it('returns to Home from Done', async () => {
    await pressButton('Close');
    await pressButton('Done');

    expect(screen).toHavePathname('/');
  });
});
