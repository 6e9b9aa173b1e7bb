/** The theme colors of a cell, chip or node for each status. */
export const STATUS_COLORS = {
  unchanged: { fill: 'surfaceMuted', border: 'surfaceMuted', text: 'heading' },
  current: { fill: 'primary', border: 'primary', text: 'onPrimary' },
  waiting: { fill: 'successContainer', border: 'primary', text: 'heading' },
  changed: { fill: 'warningContainer', border: 'warningBorder', text: 'heading' },
  removed: { fill: 'surface', border: 'warningBorder', text: 'textMuted' },
  empty: { fill: 'surface', border: 'border', text: 'textMuted' },
};
