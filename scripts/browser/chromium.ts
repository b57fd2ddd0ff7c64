import type { BrowserContextOptions, LaunchOptions } from '@playwright/test';
import which from 'which';

/** The headless shell is first because it renders no browser UI, and so uses less CPU. */
const EXECUTABLE_NAMES = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
];

export const PHONE_VIEWPORTS = {
  '390x844': { width: 390, height: 844 },
  '320x568': { width: 320, height: 568 },
};

export type PhoneSize = keyof typeof PHONE_VIEWPORTS;

export const PHONE_CONTEXT_OPTIONS = {
  viewport: PHONE_VIEWPORTS['390x844'],
  locale: 'en-US',
  timezoneId: 'UTC',
} satisfies BrowserContextOptions;

export function getLaunchOptions(): LaunchOptions {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    EXECUTABLE_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) {
    throw new Error(
      `None of ${EXECUTABLE_NAMES.join(', ')} is on PATH. Install Chromium, or set CHROMIUM_PATH.`,
    );
  }
  return { executablePath };
}
