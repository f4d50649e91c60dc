import { createTestCard, createTestCompany } from '../../support/fixtures.ts';

const SOFTWARE = { merchantName: 'Typeface Studio', mcc: '5734', amountMinor: 144_00 };

async function submitPin(phone, pin, step) {
  await phone.fill(`physicalCards:pin.${step}`, pin);
  await phone.press(step === 'choose' ? 'general:continue' : 'physicalCards:pin.submit');
}

export async function tourVirtualCard({ server, devConsole, startApp }) {
  const company = await createTestCompany(server);
  const card = await createTestCard(company, {
    label: 'Software',
    monthlyLimitMinor: 500_00,
    allowedCategories: ['software'],
  });
  await devConsole.settlePurchase(company, card, SOFTWARE);
  const phone = await startApp(company.holder);
  await phone.press('ui:cardTitles.virtual');
  await phone.captureScreen('CardDetail', 'active');
  await phone.press('cardDetails:show');
  await phone.captureScreen('ConfirmPassword');
  await phone.fill('signIn:password', 'wrong password');
  await phone.press('general:continue');
  await phone.captureScreen('ConfirmPassword', 'wrong password');
  await phone.fill('signIn:password', company.holder.password);
  await phone.press('general:continue');
  await phone.waitForText('cardDetails:cvc');
  await phone.captureScreen('CardDetail', 'details shown');
  await phone.press('cardDetails:hide');
  await phone.press('cards:rules.title');
  await phone.captureScreen('SpendingRules');
  await phone.goBack();
  await phone.press('general:tabs.transactions');
  await phone.captureScreen('CardTransactions');
  await phone.goBack();
  await phone.press('holderRequests:limit.title');
  await phone.captureScreen('RequestLimit');
  await phone.fill('holderRequests:limit.newLimit', '400');
  await phone.press('holderRequests:send');
  await phone.captureScreen('RequestLimit', 'field error');
  await phone.close();
  await phone.press('forms:discard.confirm');
  await devConsole.authorizePayment(card, { ...SOFTWARE, merchantName: 'Render Cloud', amountMinor: 330_00 });
  await phone.scrollContent(-10_000);
  await phone.captureScreen('CardDetail', 'near the limit');
  await phone.press('cards:lock.lock');
  await phone.captureScreen('CardDetail', 'locked');
  await company.admin.post(`/cards/${card.id}/lock`, { isAdminLock: true });
  await phone.waitForText('cards:lock.byAdmin');
  await phone.captureScreen('CardDetail', 'locked by an admin');
}

export async function tourCardLoadStates({ server, devConsole, startApp }) {
  const company = await createTestCompany(server);
  const card = await createTestCard(company);
  await devConsole.settlePurchase(company, card, SOFTWARE);
  const phone = await startApp(company.holder);
  const openCard = () => phone.openNotification(company.holder, { type: 'card', cardId: card.id });
  await phone.captureLoadStates('CardDetail', /\/cards\b/, openCard);
  await phone.captureLoadStates('CardTransactions', /\/transactions\?/, async () => {
    await openCard();
    await phone.press('general:tabs.transactions');
  });
}

export async function tourPhysicalCard({ server, devConsole, startApp }) {
  const company = await createTestCompany(server);
  const card = await createTestCard(company, { type: 'physical', monthlyLimitMinor: 3_000_00 });
  const setShipment = (status) =>
    devConsole.callConsole('POST', `/issuer/cards/${card.id}/shipment`, { status });
  const phone = await startApp(company.holder);
  await phone.captureScreen('Home', 'card ordered');
  await phone.press('ui:cardTitles.physical');
  await phone.captureScreen('CardDetail', 'requested');
  await setShipment('shipped');
  await phone.waitForText('physicalCards:delivery.track');
  await phone.captureScreen('CardDetail', 'shipped');
  await setShipment('failed');
  await phone.waitForText('physicalCards:delivery.failedTitle');
  await phone.captureScreen('CardDetail', 'delivery failed');
  await phone.press('physicalCards:delivery.reportLost');
  await phone.captureScreen('ReportCard', 'not delivered');
  await phone.dismissSheet();

  await phone.press('physicalCards:activation.title');
  await phone.fill('physicalCards:activation.label', card.last4 === '0000' ? '1111' : '0000');
  const submitDigits = () => phone.press('physicalCards:activation.submit');
  await submitDigits();
  await phone.captureScreen('ActivateCard', 'wrong digits');
  await phone.fill('physicalCards:activation.label', card.last4);
  await phone.captureSubmitStates('ActivateCard', /\/activate$/, submitDigits);
  await submitDigits();
  await phone.captureScreen('CardDetail', 'activated');

  await phone.press('physicalCards:pin.title');
  await phone.waitForText('physicalCards:pin.chooseMessage');
  await phone.captureWithKeyboard('SetPin');
  await submitPin(phone, '4821', 'choose');
  await submitPin(phone, '4812', 'repeat');
  await phone.captureScreen('SetPin', 'mismatch');
  await submitPin(phone, '4821', 'choose');
  await phone.captureSubmitStates('SetPin', /\/pin$/, async () => {
    await submitPin(phone, '4821', 'repeat');
    await phone.fill('signIn:password', company.holder.password);
    await phone.press('general:continue');
  });
}

export async function tourCardDelivery({ server, devConsole, startApp }) {
  const company = await createTestCompany(server);
  await createTestCard(company);
  const card = await createTestCard(company, { type: 'physical' });
  const setShipment = (status) =>
    devConsole.callConsole('POST', `/issuer/cards/${card.id}/shipment`, { status });
  await setShipment('delivered');
  const phone = await startApp(company.holder);
  await phone.captureScreen('Home', 'card delivered');
  await phone.page.getByLabel(/^(Your cards|Deine Karten)$/).evaluate((carousel) => {
    const [firstCard, secondCard] = carousel.querySelectorAll('[role=button]');
    carousel.scrollLeft = secondCard.getBoundingClientRect().left - firstCard.getBoundingClientRect().left;
  });
  await phone.captureScreen('Home', 'delivered card in view');
  await phone.press('ui:cardTitles.physical');
  await phone.captureScreen('CardDetail', 'delivered');
  await phone.goBack();
  await setShipment('failed');
  await phone.waitForText('home:cardStates.undelivered');
  await phone.captureScreen('Home', 'delivery failed');
}

export async function tourStolenCard({ server, startApp }) {
  const company = await createTestCompany(server);
  const { id, last4 } = await createTestCard(company, { type: 'physical' });
  await company.holder.post(`/cards/${id}/activate`, { last4 });
  const phone = await startApp(company.holder);
  await phone.press('ui:cardTitles.physical');
  await phone.press('cards:report.action');
  await phone.captureScreen('ReportCard');
  const confirmReport = () => phone.press('cards:report.confirm');
  await phone.captureSubmitStates('ReportCard', /\/terminate$/, confirmReport);
  await confirmReport();
  await phone.captureScreen('CardDetail', 'terminated');
  await phone.goBack();
  await phone.captureScreen('Home', 'terminated card');

  await phone.press('ui:cardTitles.physical');
  await phone.press('cards:replacement.title');
  await phone.captureScreen('ReplaceCard');
  const orderCard = () => phone.press('cards:replacement.physical.submit');
  await phone.fill('forms:address.city', '');
  await orderCard();
  await phone.captureScreen('ReplaceCard', 'field error');
  await phone.fill('forms:address.city', 'Hamburg');
  await phone.captureSubmitStates('ReplaceCard', /\/replacement$/, orderCard);
  await orderCard();
  await phone.captureScreen('CardDetail', 'replaced');
}
