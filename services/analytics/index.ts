import NetInfo from '@react-native-community/netinfo';

import { ANALYTICS, NOTICE_VERSION } from '@/constants/analytics';

import { createAnalytics } from './client';

// Left alone, netinfo polls a server to test the connection.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const analytics = createAnalytics({
  endpoint: ANALYTICS?.endpoint,
  noticeVersion: NOTICE_VERSION,
  isOnline: async () => (await NetInfo.fetch()).isConnected === true,
});
