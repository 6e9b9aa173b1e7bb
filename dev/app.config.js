import appConfig from '@refill/app/app.config.js';

export default {
  ...appConfig,
  platforms: [...appConfig.platforms, 'web'],
  web: { bundler: 'metro', output: 'single' },
};
