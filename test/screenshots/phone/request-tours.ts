import { randomUUID } from 'node:crypto';
import { createTestCard, createTestCompany } from '../../support/fixtures.ts';

async function createLimitRequest(server) {
  const company = await createTestCompany(server);
  const card = await createTestCard(company, { monthlyLimitMinor: 1_000_00 });
  const request = { id: randomUUID(), kind: 'higher_limit', cardId: card.id, requestedLimitMinor: 1_500_00 };
  await company.holder.post('/requests', { ...request, reason: 'Three nights in Oslo for the trade fair.' });
  return { ...company, card, target: { type: 'request', requestId: request.id } };
}

export async function tourRequestLoadStates({ server, startApp }) {
  const { admin, target } = await createLimitRequest(server);
  const phone = await startApp(admin);
  await phone.captureLoadStates('CompanyRequests', /\/requests\?.*scope=company/, async () => {
    await phone.openTab('admin');
    await phone.press('admin:requests');
  });
  await phone.press('requestDecisions:states.closed', 'radio');
  await phone.captureScreen('CompanyRequests', 'nothing decided');
  await phone.captureLoadStates('RequestDecision', /\/requests\//, () =>
    phone.openNotification(admin, target),
  );
  await phone.openNotification(admin, { type: 'request', requestId: randomUUID() });
  await phone.captureScreen('RequestDecision', 'not found');
}

export async function tourRejectedRequest({ server, startApp }) {
  const { admin, holder, card, target } = await createLimitRequest(server);
  let phone = await startApp(admin);
  await phone.openTab('admin');
  await phone.press('admin:requests');
  await phone.press(/^Lena/);
  await phone.fill('requestDecisions:newLimit', '800');
  await phone.press('requestDecisions:approve');
  await phone.captureScreen('RequestDecision', 'field error');
  await phone.fill('requestDecisions:newLimit', '1500');
  await phone.fill('requestDecisions:note', 'Please book the hotel through the travel desk.');
  await phone.captureWithKeyboard('RequestDecision');
  await phone.captureSubmitStates('RequestDecision', /\/reject$/, () =>
    phone.press('requestDecisions:reject'),
  );
  await phone.press('requestDecisions:reject');
  await phone.captureScreen('CompanyRequests', 'rejected');
  await phone.press('requestDecisions:states.closed', 'radio');
  await phone.captureScreen('CompanyRequests', 'decided');

  phone = await startApp(holder);
  await phone.openNotification(holder, target);
  await phone.captureScreen('RequestDecision', 'rejected');
  await phone.openNotification(holder, { type: 'card', cardId: card.id });
  await phone.captureScreen('CardDetail', 'request rejected');
}

export async function tourCardRequest({ server, startApp }) {
  const { admin, holder } = await createTestCompany(server);
  let phone = await startApp(holder);
  const submitForm = () => phone.press('holderRequests:send');
  await phone.press('holderRequests:card.title');
  await phone.captureScreen('RequestCard');
  await phone.fill('holderRequests:card.limit', '');
  await submitForm();
  await phone.captureScreen('RequestCard', 'field error');
  await phone.press('ui:cardTypes.physical', 'radio');
  await phone.fill('holderRequests:card.limit', '750');
  await phone.fill('holderRequests:card.label', 'Team events');
  await phone.fill('holderRequests:reason', 'For the spring offsite.');
  await phone.captureWithKeyboard('RequestCard');
  await phone.captureSubmitStates('RequestCard', /\/requests$/, submitForm);
  await submitForm();
  await phone.captureScreen('Home', 'request sent');

  const [request] = (await holder.get('/requests')).body.items;
  const target = { type: 'request', requestId: request.id };
  phone = await startApp(admin);
  await phone.openNotification(admin, target);
  await phone.captureScreen('RequestDecision', 'new card');
  await phone.press('requestDecisions:approve');
  await phone.captureScreen('Home', 'request approved');
  await phone.openNotification(admin, target);
  await phone.captureScreen('RequestDecision', 'approved');
}
