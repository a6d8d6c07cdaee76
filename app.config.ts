import type { ExpoConfig } from 'expo/config';
const config: ExpoConfig = { name: 'Chagok', slug: 'chagok', web: { output: 'single' } };
export default config;
