import type { LaunchOptions } from '@playwright/test';
import which from 'which';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Undefined leaves the choice to Playwright, which then uses its own download. */
export function installedBrowser(): string | undefined {
  const onPath = NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  return process.env.CHROMIUM_PATH ?? onPath ?? undefined;
}

export function launchOptions(): LaunchOptions {
  return { executablePath: installedBrowser(), args: ['--disable-quic'] };
}
