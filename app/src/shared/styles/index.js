export { CONFETTI_COLORS, TONES } from './colors';
export { createThemedStyles } from './createThemedStyles';
export * from './layout';
export * from './typography';
