import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Gut Diary',
  slug: 'gut-diary',
  version: '0.1.0',
  scheme: 'gutdiary',
  userInterfaceStyle: 'automatic',
  web: { bundler: 'metro', output: 'single' },
  // In a browser each screen's code loads when it is first opened.
  plugins: [
    ['expo-router', { asyncRoutes: { web: true }, sitemap: false }],
    'expo-sqlite',
    'expo-localization',
    'expo-font',
  ],
};

export default config;
