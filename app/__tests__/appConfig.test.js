import { existsSync } from 'node:fs';
import { resolve } from 'node:path';

import createAppConfig from '../app.config';
import { DARK_COLORS, LIGHT_COLORS } from '../src/shared/styles/colors';

function getPluginOptions(config, pluginName) {
  return config.plugins.find(([name]) => name.endsWith(pluginName))[1];
}

const appConfig = createAppConfig({ projectRoot: resolve('app') });

it.each(['app', 'dev'])('resolves every image from the project root %s', (projectRoot) => {
  const config = createAppConfig({ projectRoot: resolve(projectRoot) });
  const imagePaths = [
    config.icon,
    config.android.adaptiveIcon.foregroundImage,
    config.android.adaptiveIcon.monochromeImage,
    getPluginOptions(config, 'expo-splash-screen').image,
    getPluginOptions(config, 'withNotificationIcon').image,
  ];

  expect(imagePaths.filter((path) => !existsSync(resolve(projectRoot, path)))).toEqual([]);
});

it('gives the splash screen the background of each theme', () => {
  expect(getPluginOptions(appConfig, 'expo-splash-screen')).toMatchObject({
    backgroundColor: LIGHT_COLORS.background,
    dark: { backgroundColor: DARK_COLORS.background },
  });
});

it('points Gradle at the Maven repository that holds notifee', () => {
  const [repository] = getPluginOptions(appConfig, 'expo-build-properties').android.extraMavenRepos;

  expect(existsSync(resolve(repository, 'app/notifee/core/maven-metadata.xml'))).toBe(true);
});
