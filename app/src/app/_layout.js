export { RootLayout as default } from '../RootLayout';
export { RenderErrorScreen as ErrorBoundary } from '../shared/components';

// Keeps the tabs under a deep-linked screen, so that Back always has a destination.
export const unstable_settings = { anchor: '(tabs)' };
