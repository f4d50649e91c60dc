import { createTestCard, createTestCompany, createTestPurchase } from '../../support/fixtures.ts';

export async function tourVirtualCard({ server, startApp }) {
  const company = await createTestCompany(server);
  const card = await createTestCard(company, {
    label: 'Software',
    monthlyLimitMinor: 500_00,
    allowedCategories: ['software'],
  });
  await createTestPurchase(company, card, {
    merchantName: 'Typeface Studio',
    mcc: '5734',
    amountMinor: 144_00,
  });
  const phone = await startApp(company.holder);
  await phone.press('ui:cardTitles.virtual');
  await phone.capture('CardDetail', 'active');
  await phone.press('cardDetails:show');
  await phone.capture('ConfirmPassword');
  await phone.fill('signIn:password', company.holder.password);
  await phone.press('general:continue');
  await phone.waitForText('cardDetails:cvc');
  await phone.capture('CardDetail', 'details shown');
  await phone.press('cardDetails:hide');
  await phone.press('wallet:action');
  await phone.capture('AddToWallet');
  await phone.dismissSheet();
  await phone.press('cards:rules.title');
  await phone.capture('SpendingRules');
  await phone.goBack();
  await phone.press('general:tabs.transactions');
  await phone.capture('CardTransactions');
  await phone.goBack();
  await phone.press('holderRequests:limit.title');
  await phone.capture('RequestLimit');
  await phone.close();
  await server.issuer.simulateAuthorization(card, {
    merchantName: 'Render Cloud',
    mcc: '5734',
    amountMinor: 330_00,
  });
  await phone.scroll(-10_000);
  await phone.capture('CardDetail', 'near the limit');
  await phone.press('cards:lock.lock');
  await phone.capture('CardDetail', 'locked');
  await company.admin.post(`/cards/${card.id}/lock`, { isAdminLock: true });
  await phone.restart();
  await phone.press('ui:cardTitles.virtual');
  await phone.capture('CardDetail', 'locked by an admin');
}

export async function tourPhysicalCard({ server, startApp }) {
  const company = await createTestCompany(server);
  const card = await createTestCard(company, { type: 'physical', monthlyLimitMinor: 3_000_00 });
  const phone = await startApp(company.holder);
  await phone.capture('Home', 'card ordered');
  await phone.press('ui:cardTitles.physical');
  await phone.capture('CardDetail', 'requested');
  await server.issuer.simulateShipment(card, 'shipped');
  await phone.waitForText('physicalCards:delivery.track');
  await phone.capture('CardDetail', 'shipped');
  await phone.press('physicalCards:activation.title');
  await phone.fill('physicalCards:activation.label', card.last4 === '0000' ? '1111' : '0000');
  await phone.press('physicalCards:activation.submit');
  await phone.capture('ActivateCard', 'wrong digits');
  await phone.fill('physicalCards:activation.label', card.last4);
  await phone.press('physicalCards:activation.submit');
  await phone.capture('CardDetail', 'activated');
  await phone.press('physicalCards:pin.title');
  await phone.waitForText('physicalCards:pin.chooseMessage');
  await phone.captureWithKeyboard('SetPin');
  await phone.close();
  await phone.press('cards:report.action');
  await phone.capture('ReportCard');
  await phone.press('cards:report.stolen.label', 'radio');
  await phone.press('cards:report.confirm');
  await phone.capture('CardDetail', 'terminated');
  await phone.press('cards:replacement.title');
  await phone.capture('ReplaceCard');
  await phone.stallRequests(/\/cards\/.*\/replace/);
  await phone.press('cards:replacement.physical.submit');
  await phone.capture('ReplaceCard', 'submitting');
}
