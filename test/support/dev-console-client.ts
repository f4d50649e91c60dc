import { randomUUID } from 'node:crypto';

async function requestJson(url, method, body, headers = {}) {
  const contentType = body === undefined ? {} : { 'Content-Type': 'application/json' };
  const response = await fetch(url, {
    method,
    headers: { ...contentType, ...headers },
    body: JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) throw new Error(`${method} ${url} returned ${response.status}: ${text}`);
  return text ? JSON.parse(text) : undefined;
}

/** Prepares data on a dev server in another process. Each call returns the body, and throws on an error status. */
export function createDevConsoleClient({ apiUrl, consoleUrl }) {
  const accessTokens = new Map();
  let hasChangedSettings = false;

  function callConsole(method, path, body?) {
    return requestJson(consoleUrl + path, method, body);
  }

  function createTokens(user) {
    return callConsole('POST', '/access-tokens', { userId: user.id });
  }

  /** Calls the API as `user`, in a session apart from the app's. */
  async function callApi(user, method, path, body?) {
    if (!accessTokens.has(user.id)) accessTokens.set(user.id, (await createTokens(user)).accessToken);
    return requestJson(apiUrl + path, method, body, { Authorization: `Bearer ${accessTokens.get(user.id)}` });
  }

  async function setClock(now) {
    hasChangedSettings = true;
    accessTokens.clear();
    await callConsole('PUT', '/clock', { now: new Date(now).toISOString() });
  }

  async function setIssuerAvailability(mode) {
    hasChangedSettings = true;
    await callConsole('PUT', '/issuer/availability', { mode });
  }

  async function getLatestEmailText(address) {
    const { items } = await callConsole('GET', `/emails?to=${encodeURIComponent(address)}`);
    return items[0].text;
  }

  function runJobs() {
    return callConsole('POST', '/jobs/run', {});
  }

  function authorizePayment(card, payment = {}) {
    const defaults = { cardId: card.id, amountMinor: 12_50, merchantName: 'Café Einstein' };
    return callConsole('POST', '/issuer/authorizations', { ...defaults, ...payment });
  }

  return {
    apiUrl,
    callConsole,
    callApi,
    createTokens,
    setClock,
    setIssuerAvailability,
    authorizePayment,
    runJobs,
    async createCompany(options = {}) {
      const company = await callConsole('POST', '/companies', options);
      return { ...company, holder: company.cardholders[0] };
    },
    issueCard(company, card = {}) {
      const defaults = { type: 'virtual', nameOnCard: 'Lena Brandt', monthlyLimitMinor: 1_000_00 };
      const body = { id: randomUUID(), holderId: company.holder.id, ...defaults, ...card };
      return callApi(company.admin, 'POST', '/cards', body);
    },
    /** Authorizes and captures a payment, and returns the settled transaction. */
    async settlePurchase(company, card, payment = {}) {
      const { issuerRef } = await authorizePayment(card, payment);
      await callConsole('POST', `/issuer/authorizations/${issuerRef}/capture`, {});
      const page = await callApi(company.admin, 'GET', `/transactions?scope=company&cardId=${card.id}`);
      return page.items.find((transaction) => transaction.issuerRef === issuerRef);
    },
    /** Sends the request of the web app's invitation page, with the token from the invitee's email. */
    async acceptInvitation({ email, password }) {
      await runJobs();
      const [, token] = /#([\w-]+)$/m.exec(await getLatestEmailText(email));
      const person = { firstName: 'Tom', lastName: 'Neumann', phoneNumber: '0171 2345678', locale: 'en' };
      await requestJson(`${apiUrl}/invitations/accept`, 'POST', { token, password, ...person });
    },
    async readSignInCode(user) {
      return /\b\d{6}\b/.exec(await getLatestEmailText(user.email))[0];
    },
    /** Restores the clock and the issuer's availability. */
    async reset() {
      if (!hasChangedSettings) return;
      await setClock(new Date());
      await setIssuerAvailability('available');
      hasChangedSettings = false;
    },
  };
}
