import createAppConfig from '@refill/app/app.config.js';

/** Returns the app's Expo config for `context.projectRoot`, extended with the browser preview. */
export default function createDevConfig(context) {
  const appConfig = createAppConfig(context);

  return {
    ...appConfig,
    platforms: [...appConfig.platforms, 'web'],
    web: {
      bundler: 'metro',
      output: 'single',
      favicon: '../app/src/assets/images/splash-icon.png',
    },
  };
}
