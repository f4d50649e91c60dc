import { setTimeout } from 'node:timers/promises';
import { vi } from 'vitest';
import { getTextPattern } from './text-patterns.ts';

const KEYBOARD_HEIGHT = 300;
// Equals INSETS.bottom in dev/preview/PhoneScreen.tsx.
const BOTTOM_INSET = 28;
const RENDER_DELAY_MS = 350;
const RESPONSE_TIMEOUT_MS = 60_000;
const SERVER_ERROR = {
  status: 500,
  headers: { 'Access-Control-Allow-Origin': '*' },
  json: { code: 'internal_error', message: '' },
};

function trackPendingRequests(page) {
  const requests = new Set();
  page.on('request', (request) => {
    if (!request.url().endsWith('/events')) requests.add(request);
  });
  page.on('requestfinished', (request) => requests.delete(request));
  page.on('requestfailed', (request) => requests.delete(request));
  page.on('domcontentloaded', () => requests.clear());
  return requests;
}

/** Runs in the page. The app has no URLs, so the name comes from the props of the screen at the centre. */
function findVisibleRouteName() {
  const { document, innerWidth, innerHeight } = globalThis;
  const element = document.elementFromPoint(innerWidth / 2, innerHeight / 2);
  const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber'));
  let fiber = element[fiberKey];
  while (fiber && !fiber.memoizedProps?.route) fiber = fiber.return;
  return fiber?.memoizedProps.route.name ?? null;
}

/** Runs in the page. */
function scrollFocusedFieldIntoView() {
  globalThis.document.activeElement.scrollIntoView({ block: 'nearest' });
}

/** Runs in the page, before the app starts. */
function clearCache() {
  const cacheKeys = Object.keys(localStorage).filter((key) => key.startsWith('cache/'));
  for (const key of cacheKeys) localStorage.removeItem(key);
}

/** Operates the preview as a user does. Each `text` is a key of the app's texts, or a RegExp for data. */
export function createPhoneDriver(page, locale, addScreenshot) {
  const pendingRequests = trackPendingRequests(page);
  const toPattern = (text) => getTextPattern(text, locale);
  // Screens further down the stack stay in the document, before the one on top.
  const selectTopmost = (locator) => locator.filter({ visible: true }).last();
  const findByRole = (role, text) => selectTopmost(page.getByRole(role, { name: toPattern(text) }));
  const findByLabel = (text) => selectTopmost(page.getByLabel(toPattern(text)));
  const waitForText = (text) => selectTopmost(page.getByText(toPattern(text))).waitFor();
  const setOffline = (isOffline) => page.context().setOffline(isOffline);
  const restoreRequests = () => page.unrouteAll({ behavior: 'ignoreErrors' });

  async function waitUntilIdle() {
    await vi.waitUntil(() => pendingRequests.size === 0, RESPONSE_TIMEOUT_MS);
    await setTimeout(RENDER_DELAY_MS);
    if (pendingRequests.size > 0) await waitUntilIdle();
  }

  /** `screenName` is the expected route, or any name for a screen outside the navigators. */
  async function captureScreen(screenName, state = '') {
    await waitUntilIdle();
    const routeName = await page.evaluate(findVisibleRouteName);
    if (routeName !== null && routeName !== screenName) {
      throw new Error(`Expected route ${screenName}, but ${routeName} is visible`);
    }
    const image = await page.screenshot({ animations: 'disabled' });
    addScreenshot({ routeName, name: `${screenName} ${state}`.trim(), image });
    // A tap dismisses a toast, which would otherwise cover the next states.
    await page.getByRole('alert').evaluateAll((alerts) => alerts.forEach((alert) => alert.click()));
  }

  async function scrollContent(distance = 10_000) {
    await waitUntilIdle();
    const { width, height } = page.viewportSize();
    await page.mouse.move(width / 2, height / 2);
    await page.mouse.wheel(0, distance);
  }

  async function restartWithoutCache() {
    const script = await page.addInitScript(clearCache);
    await page.reload();
    await script.dispose();
  }

  /** The matching requests stay pending until the returned callback is called, and fail from then on. */
  async function deferServerError(urlPattern, isMatchingMethod) {
    const { promise, resolve } = Promise.withResolvers();
    await waitUntilIdle();
    await page.route(urlPattern, async (route) => {
      if (!isMatchingMethod(route.request().method())) return route.fallback();
      pendingRequests.delete(route.request());
      await promise;
      await route.fulfill(SERVER_ERROR);
    });
    return resolve;
  }

  /**
   * Captures a screen while it loads, after a server error, offline without data and offline with data.
   * `openScreen` leads there from Home, and must not need the requests that match `urlPattern`.
   * Leaves the screen open, loaded and online.
   */
  async function captureLoadStates(screenName, urlPattern, openScreen) {
    const sendServerError = await deferServerError(urlPattern, (method) => method === 'GET');
    await restartWithoutCache();
    await waitForText('general:tabs.home');
    await openScreen?.();
    await captureScreen(screenName, 'loading');

    sendServerError();
    await findByRole('button', 'general:retry').waitFor();
    await captureScreen(screenName, 'error');
    await setOffline(true);
    await captureScreen(screenName, 'offline without data');

    await restoreRequests();
    await setOffline(false);
    await findByRole('button', 'general:retry').waitFor({ state: 'hidden' });
    await captureOffline(screenName);
  }

  async function captureOffline(screenName) {
    await waitUntilIdle();
    await setOffline(true);
    await captureScreen(screenName, 'offline');
    await setOffline(false);
    await waitUntilIdle();
  }

  /** Captures a form while its request is pending and after a server error. `submit` sends the form. */
  async function captureSubmitStates(screenName, urlPattern, submit) {
    const sendServerError = await deferServerError(urlPattern, (method) => method !== 'GET');
    await submit();
    await captureScreen(screenName, 'submitting');
    sendServerError();
    await waitForText('errors:internal_error');
    await captureScreen(screenName, 'not saved');
    await restoreRequests();
  }

  return {
    page,
    captureLoadStates,
    captureOffline,
    captureSubmitStates,
    captureScreen,
    scrollContent,
    waitUntilIdle,
    press: (text, role = 'button') => findByRole(role, text).click(),
    openTab: (name) => findByRole('tab', `general:tabs.${name}`).click(),
    goBack: () => findByLabel(/back$/i).click(),
    close: () => findByRole('button', 'general:close').click(),
    dismissSheet: () => findByLabel(/^Dismiss sheet$/).dispatchEvent('click'),
    fill: (text, value) =>
      selectTopmost(page.getByLabel(toPattern(text)).and(page.locator('input, textarea'))).fill(value),
    waitForText,
    waitUntilHidden: (text) => findByRole('button', text).waitFor({ state: 'hidden' }),
    waitForHeading: (text) => findByRole('heading', text).waitFor(),
    restart: () => page.reload(),
    setOffline,
    /** The matching requests get no response. */
    stallRequests: (pattern) => page.route(pattern, (route) => pendingRequests.delete(route.request())),
    failRequests: (pattern) => page.route(pattern, (route) => route.fulfill(SERVER_ERROR)),
    restoreRequests,
    /** Opens a screen as a tapped notification does. */
    openNotification: (user, target) =>
      page.evaluate((data) => globalThis.services.push.emitResponse({ data }), { userId: user.id, target }),
    /** Presses the button that opens a picker, and picks `file`. */
    async pickFile(text, file) {
      const [fileChooser] = await Promise.all([
        page.waitForEvent('filechooser'),
        findByRole('button', text).click(),
      ]);
      await fileChooser.setFiles(file);
    },
    async captureWithKeyboard(routeName) {
      const viewport = page.viewportSize();
      // A phone's keyboard covers the tab bar, the home indicator and the bottom inset. The preview keeps the inset.
      const coveredStyle = await page.addStyleTag({
        content: ':has(> [role=tablist]), #home-indicator { display: none }',
      });
      await page.setViewportSize({ ...viewport, height: viewport.height - KEYBOARD_HEIGHT + BOTTOM_INSET });
      await waitUntilIdle();
      await page.evaluate(scrollFocusedFieldIntoView);
      await captureScreen(routeName, 'keyboard');
      await coveredStyle.evaluate((element) => element.remove());
      await page.setViewportSize(viewport);
    },
  };
}
