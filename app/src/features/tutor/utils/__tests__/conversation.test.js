import { getHistory } from '../conversation';

function getHistoryTexts(statuses, messageIndex) {
  const messages = statuses.map((status, index) => ({ id: index, text: `m${index}`, status }));
  return getHistory(messages, messageIndex).map(({ text }) => text);
}

describe('getHistory', () => {
  it('returns the six messages before the question', () => {
    const statuses = [...Array(8).fill('sent'), 'pending'];

    expect(getHistoryTexts(statuses, 8)).toEqual(['m2', 'm3', 'm4', 'm5', 'm6', 'm7']);
  });

  it('leaves out failed questions', () => {
    expect(getHistoryTexts(['sent', 'sent', 'failed', 'pending'], 3)).toEqual(['m0', 'm1']);
  });

  it('leaves out the messages after a retried question', () => {
    expect(getHistoryTexts(['pending', 'sent', 'sent'], 0)).toEqual([]);
  });
});
