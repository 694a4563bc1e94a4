import type { Locator, Page } from 'playwright-core';

import type { OffsetClock } from '../fakes/offset-clock';
import type { FrameOptions } from '../preview/frame/frame-api';
import { loadFrame } from '../tooling/frame-page';
import { captureState, type Capture } from './capture-state';
import {
  seedAccount,
  type FriendState,
  type SeededAccount,
  type SeedOptions,
} from './seed-account';

export interface Environment extends SeedOptions {
  clock: OffsetClock;
  previewUrl: string;
  /** Receives every picture taken. */
  captures: Capture[];
}

/** Operates one phone of the preview as a user would. */
export interface Driver extends Environment {
  page: Page;
  installApp: (options?: Partial<FrameOptions>) => Promise<void>;
  /** Installs the app, signed in to a new account with these friends. */
  installSignedInApp: (
    friends: Record<string, FriendState>,
    options?: Partial<FrameOptions>,
  ) => Promise<SeededAccount>;
  launchApp: () => Promise<void>;
  /** Taps the frontmost button whose label starts with `label`. */
  tapButton: (label: string) => Promise<void>;
  fillField: (label: string, text: string) => Promise<void>;
  findText: (text: string) => Locator;
  setOnline: (isOnline: boolean) => Promise<void>;
  /** Keeps requests to `route` pending until the returned function is called. */
  holdRequests: (route: string) => Promise<() => Promise<void>>;
  /** Waits for `expectedText`, then takes the state's pictures. */
  captureState: (stateName: string, expectedText: string) => Promise<void>;
}

export type Flow = (driver: Driver) => Promise<void>;

export function createDriver(page: Page, environment: Environment): Driver {
  const findText = (text: string): Locator => page.getByText(text).filter({ visible: true }).last();

  async function installApp(options?: Partial<FrameOptions>): Promise<void> {
    await loadFrame(page, environment.previewUrl, { platform: 'ios', timeZone: 'UTC', ...options });
    await page.evaluate(
      (offsetMs) => window.phone.clock.setOffsetMs(offsetMs),
      environment.clock.getOffsetMs(),
    );
  }

  return {
    ...environment,
    page,
    findText,
    installApp,
    installSignedInApp: async (friends, options) => {
      const { user, contacts } = await seedAccount(environment, friends);
      await installApp({ account: user.account, contacts, ...options });
      return { user, contacts };
    },
    launchApp: () => page.evaluate(() => window.launchApp()),
    tapButton: (label) =>
      page.locator(`[role="button"][aria-label^="${label}"]:visible`).last().click(),
    fillField: (label, text) => page.getByLabel(label, { exact: true }).fill(text),
    setOnline: (isOnline) =>
      page.evaluate((value) => window.phone.network.setOnline(value), isOnline),
    holdRequests: async (route) => {
      const handle = await page.evaluateHandle(
        (pattern) => window.phone.network.holdRequests(pattern),
        route,
      );
      return () => handle.evaluate((releaseRequests) => releaseRequests());
    },
    captureState: async (stateName, expectedText) => {
      environment.captures.push(...(await captureState(page, stateName, findText(expectedText))));
    },
  };
}
