import { type BrowserContext, test as base, type Page } from '@playwright/test';

import { prepareAppPage, storeSession } from './app-page';
import { signInToConsole } from './console-page';
import { API_URL } from './environment';
import { Simulator, type TestUser } from './simulator';
import { UserApi } from './user-api';

export { expect } from '@playwright/test';
export {
  confirmPayment,
  enterPin,
  fillFields,
  getHeading,
  pressButton,
  pressKeypad,
  scanCode,
  setDevSetting,
} from './app-page';
export type { TestUser } from './simulator';

const DESKTOP_VIEWPORT = { width: 1280, height: 800 };

type Fixtures = {
  simulator: Simulator;
  /** Opens `path` in the test's `page`, signed in as `user`. */
  openApp: (user: TestUser, path?: string) => Promise<void>;
  /** Opens `path` on another phone, signed in as `user`. */
  openSecondApp: (user: TestUser, path?: string) => Promise<Page>;
  /** Opens `path` in a desktop window, signed in as the test operator with `role`. */
  openConsole: (path?: string, role?: 'administrator' | 'agent') => Promise<Page>;
  createApi: (user: TestUser) => UserApi;
  /** Advances the clock of the server and of the test's `page`, then runs the periodic tasks. */
  advanceClock: (duration: { days?: number; hours?: number; minutes?: number }) => Promise<void>;
  createContext: (options?: { baseURL: string; viewport: typeof DESKTOP_VIEWPORT }) => Promise<BrowserContext>;
};

export const test = base.extend<Fixtures>({
  simulator: [
    async ({ request }, use) => {
      const simulator = new Simulator(request);
      await use(simulator);
      await Promise.all([simulator.post('/clock/reset'), simulator.post('/faults/reset')]);
    },
    { auto: true },
  ],

  page: async ({ page }, use) => {
    await prepareAppPage(page);
    await use(page);
  },

  createContext: async ({ browser }, use) => {
    const contexts: BrowserContext[] = [];
    await use(async (options) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      return context;
    });
    await Promise.all(contexts.map((context) => context.close()));
  },

  openApp: async ({ page }, use) => {
    await use(async (user, path = '/') => {
      await storeSession(page, user);
      await page.goto(path);
    });
  },

  openSecondApp: async ({ createContext }, use) => {
    await use(async (user, path = '/') => {
      const page = await (await createContext()).newPage();
      await prepareAppPage(page);
      await storeSession(page, user);
      await page.goto(path);
      return page;
    });
  },

  openConsole: async ({ createContext, simulator }, use) => {
    await use(async (path = '/console', role = 'administrator') => {
      const page = await (await createContext({ baseURL: API_URL, viewport: DESKTOP_VIEWPORT })).newPage();
      await signInToConsole(page, await simulator.post('/operators', { role }));
      await page.goto(path);
      return page;
    });
  },

  createApi: async ({ request }, use) => {
    await use((user) => new UserApi(request, user));
  },

  advanceClock: async ({ context, simulator }, use) => {
    await use(async (duration) => {
      const { currentTime } = await simulator.post<{ currentTime: string }>('/clock', duration);
      await context.clock.setSystemTime(new Date(currentTime));
    });
  },
});
