import { SESSION_LENGTHS } from '../../../shared/stores/settingsStore';

/**
 * Returns an `{ icon, tone, title, subtitle, count }` row for each group in a deck of `length`
 * cards. The first parameter is the result of `countCardGroups` for the whole catalog.
 */
export function describeDeck({ trickyCount, unseenCount }, length) {
  const trickyRow = { icon: 'flag', tone: 'warning', count: Math.min(trickyCount, length) };

  if (trickyCount >= length) {
    const subtitle =
      trickyCount < Math.max(...SESSION_LENGTHS)
        ? 'To see other cards, pick a longer session or unflag the ones you know.'
        : 'To see other cards, unflag the ones you know.';
    return [{ ...trickyRow, title: 'Tricky cards fill this session', subtitle }];
  }

  const newCount = Math.min(unseenCount, length - trickyCount);
  const revisitCount = length - trickyCount - newCount;

  return [
    { ...trickyRow, title: 'Tricky cards come first' },
    { icon: 'sparkles', title: trickyCount > 0 ? 'Then new cards' : 'New cards', count: newCount },
    {
      icon: 'repeat',
      title: revisitCount < length ? 'Then cards to revisit' : 'Cards to revisit',
      count: revisitCount,
    },
  ].filter((row) => row.count > 0);
}
