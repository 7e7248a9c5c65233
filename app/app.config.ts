import type { ExpoConfig } from 'expo/config';

export default (): ExpoConfig => ({
  name: 'On Demand Lawn Care',
  slug: 'on-demand-lawn-care',
  scheme: 'lawncare',
  userInterfaceStyle: 'automatic',
  web: { output: 'single' },
  extra: { apiUrl: process.env.API_URL },
});
