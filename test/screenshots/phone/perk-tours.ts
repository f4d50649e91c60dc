import { createTestCompany } from '../../support/fixtures.ts';
import { getDemoUser } from '../demo-data.ts';

export async function tourCashback({ server, startApp }) {
  let phone = await startApp(await getDemoUser(server, 'Mara'));
  await phone.openTab('cashback');
  await phone.captureScreen('Cashback', 'company');
  await phone.scrollContent();
  await phone.captureScreen('Cashback', 'end');

  phone = await startApp(await getDemoUser(server, 'Lena'));
  await phone.openTab('cashback');
  await phone.captureScreen('Cashback', 'cardholder');
}

export async function tourPerks({ server, devConsole, startApp }) {
  await devConsole.callConsole('POST', '/perks/import', {});
  const { holder } = await createTestCompany(server);
  const perk = (await holder.get('/perks')).body.items.find(({ promoCode, url }) => promoCode && url);
  let phone = await startApp(holder);

  async function openPerks() {
    await phone.openTab('cashback');
    await phone.press('perks:title');
  }

  await phone.captureLoadStates('Perks', /\/perks$/, openPerks);
  await phone.captureScreen('Perks');
  await phone.press(new RegExp(`^${RegExp.escape(perk.partnerName)}`));
  await phone.captureScreen('PerkDetail');
  await phone.press('perks:copyCode');
  await phone.captureScreen('PerkDetail', 'code copied');

  // All companies share one catalogue, so only this phone's response is emptied.
  phone = await startApp(holder);
  await phone.page.route(/\/perks$/, async (route) =>
    route.fulfill({ response: await route.fetch(), json: { items: [], nextCursor: null } }),
  );
  await openPerks();
  await phone.captureScreen('Perks', 'empty');
}
