import { randomUUID } from 'node:crypto';
import { transliterateName } from '@corporate-card/core/printed-name';
import type { Card } from '@corporate-card/core/schemas/cards';
import type { Actor } from '@corporate-card/server/features/access/actor';
import { hashPassword } from '@corporate-card/server/features/access/passwords';
import { activateCard } from '@corporate-card/server/features/cards/card-status';
import { issueCard } from '@corporate-card/server/features/cards/issue-card';
import { createCompany } from '@corporate-card/server/features/companies/create-company';
import { createUser } from '@corporate-card/server/features/companies/create-user';
import type { DevServer } from '../dev-server.ts';
import { FIXTURE_COMPANY, FIXTURE_PASSWORD } from '../fixtures.ts';
import { DEMO_EMPLOYEES, getDemoEmail, type DemoCardProfile } from './employees.ts';

export interface DemoCard extends Card {
  profile: DemoCardProfile;
}

export interface DemoEmployee {
  firstName: string;
  actor: Actor;
  cards: DemoCard[];
}

export interface DemoCompany {
  companyId: string;
  admin: Actor;
  employees: DemoEmployee[];
}

export function getDemoEmployee(
  { employees }: Pick<DemoCompany, 'employees'>,
  firstName: string,
): DemoEmployee {
  const employee = employees.find((candidate) => candidate.firstName === firstName);
  if (!employee) throw new Error(`No demo employee has firstName ${firstName}`);
  return employee;
}

async function issueDemoCard(
  server: DevServer,
  admin: Actor,
  holder: Actor,
  name: string,
  profile: DemoCardProfile,
) {
  const card = await issueCard(server.context, admin, {
    id: randomUUID(),
    holderId: holder.userId,
    type: profile.type,
    nameOnCard: transliterateName(name),
    label: profile.label,
    monthlyLimitMinor: profile.monthlyLimitMinor,
    shippingAddress: FIXTURE_COMPANY.address,
  });
  if (card.type === 'virtual') return { ...card, profile };
  await server.issuer.simulateShipment(card, 'delivered');
  return { ...(await activateCard(server.context, holder, card.id, card.last4)), profile };
}

export async function createDemoCompany(server: DevServer): Promise<DemoCompany> {
  const { database, clock } = server.context;
  const { currency, timeZone } = FIXTURE_COMPANY;
  const createdAt = clock.now();
  const passwordHash = await hashPassword(FIXTURE_PASSWORD);
  const companyId = await createCompany(database, {
    ...FIXTURE_COMPANY,
    creditLimitMinor: 100_000_00,
    createdAt,
  });
  const employees: DemoEmployee[] = [];

  for (const [index, { cards, role = 'cardholder', locale = 'en', ...name }] of DEMO_EMPLOYEES.entries()) {
    const contact = { email: getDemoEmail(name), phoneNumber: `+4917139200${10 + index}` };
    const user = { ...name, ...contact, companyId, role, locale, passwordHash, createdAt };
    const userId = await createUser(database, { ...user, status: 'active' });
    const actor = { sessionId: randomUUID(), userId, role, companyId, currency, timeZone };
    const employee: DemoEmployee = { firstName: name.firstName, actor, cards: [] };
    employees.push(employee);

    const admin = getDemoEmployee({ employees }, 'Mara').actor;
    for (const profile of cards) {
      employee.cards.push(
        await issueDemoCard(server, admin, actor, `${name.firstName} ${name.lastName}`, profile),
      );
    }
  }
  return { companyId, admin: getDemoEmployee({ employees }, 'Mara').actor, employees };
}
