import { waitForText } from '../../support/web-app.ts';

// These functions reach the states that depend on the network. `path` is the start of a request's path.

function createPathMatcher(path) {
  return (url) => url.pathname.startsWith(path);
}

function waitForRequest(page, path) {
  return page.waitForRequest((request) => createPathMatcher(path)(new URL(request.url())));
}

/** Delays the requests to `path` until the returned callback receives a route handler. */
export async function holdRequests(page, path) {
  const handler = Promise.withResolvers();
  await page.route(createPathMatcher(path), async (route) => {
    const handleRequest = await handler.promise;
    await handleRequest(route);
  });
  return handler.resolve;
}

/** Inspects the skeleton, the error and the offline state of what `open` shows, and then lets it load. */
export async function inspectLoadStates(page, inspectState, { name, path, open }) {
  // The page behind a dialog can have such a button too.
  const retryButton = page.getByRole('button', { name: 'Try again' }).last();
  const handleRequests = await holdRequests(page, path);
  await Promise.all([waitForRequest(page, path), open()]);
  await page.getByRole('status', { name: 'Loading' }).first().waitFor();
  await inspectState(page, `${name}-loading`);

  handleRequests((route) => route.fulfill({ status: 500 }));
  await retryButton.waitFor();
  await inspectState(page, `${name}-error`);

  await page.route(createPathMatcher(path), (route) => route.abort());
  await retryButton.click();
  await waitForText(page, 'Can’t reach the server.');
  await inspectState(page, `${name}-offline`);

  await page.unrouteAll();
  await retryButton.click();
}

/** Inspects the progress and the failure of the request that `submit` sends. The server never receives it. */
export async function inspectSubmitStates(page, inspectState, { name, path, submit }) {
  const handleRequests = await holdRequests(page, path);
  await Promise.all([waitForRequest(page, path), submit()]);
  await inspectState(page, `${name}-submitting`);

  handleRequests((route) => route.abort());
  await waitForText(page, 'Can’t reach the server.');
  await inspectState(page, `${name}-not-sent`);
  await page.unrouteAll();
}

/** Returning to the tab makes the app refetch what it shows. */
export async function refetchOffline(page) {
  await page.context().setOffline(true);
  await page.evaluate(() => globalThis.dispatchEvent(new Event('visibilitychange')));
  await waitForText(page, 'This page may be out of date.');
}

export async function inspectOutdatedState(page, inspectState, name) {
  await refetchOffline(page);
  await inspectState(page, `${name}-outdated`);
  await page.context().setOffline(false);
  await page.getByText('This page may be out of date.').waitFor({ state: 'detached' });
}

/** A toast stays while its button has the focus. */
export async function inspectToast(page, inspectState, { name, text }) {
  const closeButton = page.getByRole('status').filter({ hasText: text }).getByRole('button');
  await closeButton.focus();
  await inspectState(page, name);
  await closeButton.click();
}
