import type { ExpoConfig } from 'expo/config';

import { expo as rootConfig } from '../app.json';

// This project only serves JavaScript to Expo Go and the browser, so it takes no native settings.
const config: ExpoConfig = {
  name: rootConfig.name,
  slug: `${rootConfig.slug}-dev`,
  scheme: rootConfig.scheme,
  version: rootConfig.version,
  orientation: rootConfig.orientation as ExpoConfig['orientation'],
  userInterfaceStyle: rootConfig.userInterfaceStyle as ExpoConfig['userInterfaceStyle'],
  updates: rootConfig.updates,
  platforms: ['ios', 'android', 'web'],
  web: { bundler: 'metro', output: 'single', favicon: '../assets/images/icon.png' },
};

export default config;
