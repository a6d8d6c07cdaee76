export interface AnalyticsSettings {
  endpoint: string;
  recipient: string;
  contact: string;
  retention: string;
}

const fromBuild = {
  endpoint: process.env.EXPO_PUBLIC_ANALYTICS_ENDPOINT ?? '',
  recipient: process.env.EXPO_PUBLIC_ANALYTICS_RECIPIENT ?? '',
  contact: process.env.EXPO_PUBLIC_ANALYTICS_CONTACT ?? '',
  retention: process.env.EXPO_PUBLIC_ANALYTICS_RETENTION_DAYS ?? '',
};

/** Null unless the build names everything that the notice must state. */
export const ANALYTICS: AnalyticsSettings | null = Object.values(fromBuild).every(Boolean)
  ? fromBuild
  : null;

// Raise this when the notice's wording changes what is collected, or why.
const NOTICE_WORDING = 1;

export const NOTICE_VERSION = [
  NOTICE_WORDING,
  ...(ANALYTICS ? [ANALYTICS.recipient, ANALYTICS.contact, ANALYTICS.retention] : []),
].join('|');
