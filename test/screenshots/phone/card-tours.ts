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
  await phone.captureScreen('CardDetail', 'active');
  await phone.press('cardDetails:show');
  await phone.captureScreen('ConfirmPassword');
  await phone.fill('signIn:password', company.holder.password);
  await phone.press('general:continue');
  await phone.waitForText('cardDetails:cvc');
  await phone.captureScreen('CardDetail', 'details shown');
  await phone.press('cardDetails:hide');
  await phone.press('wallet:action');
  await phone.captureScreen('AddToWallet');
  await phone.dismissSheet();
  await phone.press('cards:rules.title');
  await phone.captureScreen('SpendingRules');
  await phone.goBack();
  await phone.press('general:tabs.transactions');
  await phone.captureScreen('CardTransactions');
  await phone.goBack();
  await phone.press('holderRequests:limit.title');
  await phone.captureScreen('RequestLimit');
  await phone.close();
  await server.issuer.simulateAuthorization(card, {
    merchantName: 'Render Cloud',
    mcc: '5734',
    amountMinor: 330_00,
  });
  await phone.scrollContent(-10_000);
  await phone.captureScreen('CardDetail', 'near the limit');
  await phone.press('cards:lock.lock');
  await phone.captureScreen('CardDetail', 'locked');
  await company.admin.post(`/cards/${card.id}/lock`, { isAdminLock: true });
  await phone.restart();
  await phone.press('ui:cardTitles.virtual');
  await phone.captureScreen('CardDetail', 'locked by an admin');
}

export async function tourPhysicalCard({ server, startApp }) {
  const company = await createTestCompany(server);
  const card = await createTestCard(company, { type: 'physical', monthlyLimitMinor: 3_000_00 });
  const phone = await startApp(company.holder);
  await phone.captureScreen('Home', 'card ordered');
  await phone.press('ui:cardTitles.physical');
  await phone.captureScreen('CardDetail', 'requested');
  await server.issuer.simulateShipment(card, 'shipped');
  await phone.waitForText('physicalCards:delivery.track');
  await phone.captureScreen('CardDetail', 'shipped');
  await phone.press('physicalCards:activation.title');
  await phone.fill('physicalCards:activation.label', card.last4 === '0000' ? '1111' : '0000');
  await phone.press('physicalCards:activation.submit');
  await phone.captureScreen('ActivateCard', 'wrong digits');
  await phone.fill('physicalCards:activation.label', card.last4);
  await phone.press('physicalCards:activation.submit');
  await phone.captureScreen('CardDetail', 'activated');
  await phone.press('physicalCards:pin.title');
  await phone.waitForText('physicalCards:pin.chooseMessage');
  await phone.captureWithKeyboard('SetPin');
  await phone.close();
  await phone.press('cards:report.action');
  await phone.captureScreen('ReportCard');
  await phone.press('cards:report.stolen.label', 'radio');
  await phone.press('cards:report.confirm');
  await phone.captureScreen('CardDetail', 'terminated');
  await phone.press('cards:replacement.title');
  await phone.captureScreen('ReplaceCard');
  await phone.stallRequests(/\/cards\/.*\/replace/);
  await phone.press('cards:replacement.physical.submit');
  await phone.captureScreen('ReplaceCard', 'submitting');
}
