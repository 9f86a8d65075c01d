import type { ExpoConfig } from 'expo/config';
import { version } from '../../frontend/package.json';

// Runs in a browser and in Expo Go, so none of the app's native settings apply.
export default {
  name: 'Chageun (dev)',
  slug: 'chageun-dev',
  scheme: 'chageun',
  version,
  userInterfaceStyle: 'automatic',
  web: { output: 'single', favicon: '../../frontend/assets/favicon.png' },
} satisfies ExpoConfig;
