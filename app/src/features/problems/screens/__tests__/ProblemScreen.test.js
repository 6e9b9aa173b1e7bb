import { screen, within } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import {
  getButton,
  pressButton,
  pressTokens,
  solveProblem,
} from '../../../../../../test/support/actions';
import { getAnswers, getProblem } from '../../../../../../test/support/content';
import { relaunchApp, renderApp } from '../../../../../../test/support/renderApp';
import * as appTextModule from '../../../../shared/components/AppText';
import * as javaHighlighter from '../../../../shared/utils/highlightJava';

const ROUTE = '/problem/two-sum';

function getPoolTokens() {
  const tokens = within(screen.getByLabelText('Tokens')).getAllByRole('button');
  return tokens.map((token) => token.props.accessibilityLabel);
}

describe('filling blanks', () => {
  beforeEach(() => renderApp({ route: ROUTE }));

  it('puts a token into the selected blank', async () => {
    await pressButton(/^Blank 3/);
    await pressTokens(['seen.get(diff)']);

    expect(screen.getByLabelText('Blank 3 of 4, seen.get(diff)')).toBeOnTheScreen();
  });

  it('announces the blank that a token filled', async () => {
    await pressTokens(['seen.get(diff)']);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Blank 1 of 4, seen.get(diff)',
    );
  });

  it('announces that a token found no empty blank', async () => {
    await pressTokens([...getAnswers('two-sum'), 'target + nums[i]']);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Every blank is full',
    );
  });

  it('counts a blank that was emptied after a Check as empty', async () => {
    await pressTokens(['target + nums[i]']);
    await pressButton('Check');
    await pressButton(/^Blank 1/);

    expect(screen.getByText('4 blanks still empty')).toBeOnTheScreen();
  });

  it('disables a used token', async () => {
    await pressTokens(['seen.get(diff)']);

    expect(getButton('seen.get(diff), used')).toBeDisabled();
  });

  it('returns the token of a tapped blank to its position in the pool', async () => {
    const initialTokens = getPoolTokens();
    await pressTokens(['seen.get(diff)']);
    await pressButton(/^Blank 1/);

    expect(getPoolTokens()).toEqual(initialTokens);
  });

  it('empties every blank on Reset', async () => {
    await pressTokens(getAnswers('two-sum'));
    await pressButton('Reset');

    expect(screen.getAllByLabelText(/^Blank \d of 4, empty/)).toHaveLength(4);
  });

  it('keeps the pool order across a relaunch', async () => {
    const initialTokens = getPoolTokens();
    await relaunchApp({ route: ROUTE });

    expect(getPoolTokens()).toEqual(initialTokens);
  });

  it('does not highlight the code again', async () => {
    const highlightJava = jest.spyOn(javaHighlighter, 'highlightJava');
    await relaunchApp({ route: ROUTE });
    await pressTokens(['seen.get(diff)']);

    expect(highlightJava).toHaveBeenCalledTimes(1);
    highlightJava.mockRestore();
  });

  it('re-renders only the filled blank, the next blank and the used token', async () => {
    const renderText = jest.spyOn(appTextModule, 'AppText');
    await relaunchApp({ route: ROUTE });
    renderText.mockClear();
    await pressTokens(['seen.get(diff)']);

    const renderedTexts = renderText.mock.calls.map(([props]) => props.children);
    renderText.mockRestore();
    const filledBlankTexts = [1, 'seen.get(diff)'];
    const nextBlankTexts = [2, null];
    expect(renderedTexts).toEqual([...filledBlankTexts, ...nextBlankTexts, 'seen.get(diff)']);
  });
});

describe('the first visit', () => {
  it('shuffles the pool', async () => {
    await renderApp();
    let sortKey = 1;
    jest.spyOn(Math, 'random').mockImplementation(() => (sortKey *= 0.99));
    await pressButton('Start day 1');
    Math.random.mockRestore();

    const { poolTokens } = getProblem('best-time-to-buy-and-sell-stock');
    expect(getPoolTokens()[0]).toBe(poolTokens.at(-1));
  });
});

describe('Check', () => {
  beforeEach(() => renderApp({ route: ROUTE }));

  it('marks an empty blank as missing', async () => {
    await pressButton('Check');

    expect(screen.getByLabelText('Blank 2 of 4, empty, missing')).toBeOnTheScreen();
  });

  it('counts the empty blanks', async () => {
    await pressTokens(['target - nums[i]']);
    await pressButton('Check');

    expect(screen.getByText('3 blanks still empty')).toBeOnTheScreen();
  });

  it('announces the result', async () => {
    await pressTokens(['target - nums[i]']);
    await pressButton('Check');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      '1 of 4 blanks correct',
    );
  });

  it('still marks a wrong token after the problem is solved', async () => {
    await solveProblem('two-sum');
    await pressButton('Close');
    await pressButton('Reset');
    await pressTokens(['target + nums[i]']);
    await pressButton('Check');

    expect(screen.getByLabelText('Blank 1 of 4, target + nums[i], wrong')).toBeOnTheScreen();
  });
});

describe('the outcome of a wrong token', () => {
  async function checkSubstitution(problemId, blankIndex, token) {
    await renderApp({ route: `/problem/${problemId}` });
    await pressTokens(getAnswers(problemId).with(blankIndex, token));
    await pressButton('Check');
  }

  it('shows a wrong result beside the expected one', async () => {
    await checkSubstitution('two-sum', 3, 'seen.put(i, nums[i])');

    expect(screen.getByText('gives [], expected [0, 1]')).toBeOnTheScreen();
  });

  it('shows the smallest failing input', async () => {
    await checkSubstitution('two-sum', 3, 'seen.put(i, nums[i])');

    expect(screen.getByText('nums = [5, 5], target = 10')).toBeOnTheScreen();
  });

  it('shows the reason for a compile error', async () => {
    await checkSubstitution('two-sum', 1, 'target + nums[i]');

    expect(screen.getByText('The code needs a boolean but gets an int.')).toBeOnTheScreen();
  });

  it('shows the type of an exception', async () => {
    await checkSubstitution('reverse-linked-list', 0, 'current.next != null');

    expect(screen.getByText('throws NullPointerException')).toBeOnTheScreen();
  });

  it('shows that a program does not finish', async () => {
    await checkSubstitution('longest-consecutive-sequence', 1, 'set.contains(start + 1)');

    expect(screen.getByText('Blank 2 doesn’t finish')).toBeOnTheScreen();
  });
});

describe('several wrong tokens', () => {
  beforeEach(async () => {
    await renderApp({ route: ROUTE });
    await pressTokens(['target + nums[i]', 'seen.get(diff)']);
    await pressButton('Check');
  });

  it('reports the first wrong blank', () => {
    expect(screen.getByText('Blank 1 gives a wrong result')).toBeOnTheScreen();
  });

  it('says that the outcome needs the other blanks to be right', () => {
    expect(screen.getByText('If the other blanks were right:')).toBeOnTheScreen();
  });

  it('pages to the next wrong blank', async () => {
    await pressButton('Next wrong blank');

    expect(screen.getByText('Blank 2 doesn’t compile')).toBeOnTheScreen();
  });
});
