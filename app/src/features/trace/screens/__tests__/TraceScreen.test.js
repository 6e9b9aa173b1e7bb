import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { pressButton } from '../../../../../../test/support/actions';
import { getProblem } from '../../../../../../test/support/content';
import { advanceTime, renderApp } from '../../../../../../test/support/renderApp';
import { createSolvedProgressById } from '../../../../../../test/support/storedData';

function openSolvedProblem(problemId, path = '') {
  return renderApp({
    route: `/problem/${problemId}${path}`,
    storedData: { progress: createSolvedProgressById([getProblem(problemId)]) },
  });
}

async function openTrace(problemId, stepNumber = 1) {
  await openSolvedProblem(problemId, '/trace');
  fireEvent(screen.getByLabelText('Step'), 'valueChange', stepNumber);
}

describe('access', () => {
  it('opens from a solved problem, before its first line', async () => {
    await openSolvedProblem('two-sum');
    await pressButton('Watch it run');

    expect(screen.getByText('This method has not run yet')).toBeOnTheScreen();
  });

  it('shows the input', async () => {
    await openTrace('two-sum');

    expect(screen.getByText('nums = [4, 9, 1, 6],')).toBeOnTheScreen();
  });

  it('opens the problem instead while it is unsolved', async () => {
    await renderApp({ route: '/problem/two-sum/trace' });

    expect(screen.getByRole('button', { name: 'Check' })).toBeOnTheScreen();
    expect(screen.queryByLabelText('Step')).toBeNull();
  });
});

describe('playback', () => {
  it.each([
    ['Next step', 'Step 6 of 19'],
    ['Previous step', 'Step 4 of 19'],
  ])('moves one step with "%s"', async (buttonName, text) => {
    await openTrace('two-sum', 5);
    await pressButton(buttonName);

    expect(screen.getByLabelText('Step')).toHaveAccessibilityValue({ text });
  });

  it.each([
    ['Previous step', 1],
    ['Next step', 19],
  ])('disables "%s" at step %i', async (name, stepNumber) => {
    await openTrace('two-sum', stepNumber);

    expect(screen.getByRole('button', { name })).toBeDisabled();
  });

  it('plays until it is paused', async () => {
    await openTrace('two-sum');
    await pressButton('Play');
    await advanceTime(900);
    await advanceTime(900);
    await pressButton('Pause');
    await advanceTime(900);

    expect(screen.getByLabelText('Step')).toHaveAccessibilityValue({ text: 'Step 3 of 19' });
  });

  it('stops at the last step, with the returned value', async () => {
    await openTrace('two-sum', 18);
    await pressButton('Play');
    await advanceTime(900);
    await advanceTime(900);

    expect(screen.getByText('Returned [2, 3]')).toBeOnTheScreen();
  });

  it.each([
    [2, 'Map<Integer, Integer> seen = new HashMap<>(); This line just ran'],
    [6, 'seen.put(nums[i], i); This line just ran'],
    [19, 'Finished. Result: [2, 3]'],
  ])('announces step %i as "%s"', async (stepNumber, announcement) => {
    await openTrace('two-sum', stepNumber);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(announcement);
  });

  it('replays from the first step', async () => {
    await openTrace('two-sum', 19);
    await pressButton('Replay');

    expect(screen.getByLabelText('Step')).toHaveAccessibilityValue({ text: 'Step 1 of 19' });
  });
});

describe('values', () => {
  it('shows the effect of the highlighted line', async () => {
    await openTrace('two-sum', 6);

    expect(screen.getByLabelText('Current line: seen.put(nums[i], i);')).toBeOnTheScreen();
    expect(screen.getByText('This line just ran')).toBeOnTheScreen();
    expect(screen.getByLabelText('seen: 4 → 0')).toBeOnTheScreen();
  });

  it('marks the cell of an index variable', async () => {
    await openTrace('two-sum', 7);

    expect(screen.getByLabelText('nums: 4, 9 (i), 1, 6')).toBeOnTheScreen();
  });

  it('draws a list once, with all of its pointers', async () => {
    await openTrace('reverse-linked-list', 6);

    expect(
      screen.getByLabelText(
        'ListNode: 3 (head, current); 8 (next) links to 1; 1 links to 6; 6; previous = null',
      ),
    ).toBeOnTheScreen();
  });

  it('shows the node of a recursive call within the whole tree', async () => {
    await openTrace('maximum-depth-of-binary-tree', 3);

    expect(
      screen.getByLabelText('TreeNode: 8 links to 4 and 6; 4 (root); 6 links to 5; 5'),
    ).toBeOnTheScreen();
  });

  it('expands the call stack to list the callers', async () => {
    await openTrace('maximum-depth-of-binary-tree', 3);
    await pressButton('Call stack, depth 2: maxDepth(root = 4)');

    expect(screen.getByText('maxDepth(root = 8)')).toBeOnTheScreen();
  });
});
