import {
  createAccountingCompany,
  createCompletePurchase,
  listMonthItems,
  updateCoding,
} from '@corporate-card/test/support/accounting/accounting-company';
import { useTestServer } from '@corporate-card/test/support/server';
import { describe, expect, test } from 'vitest';

const server = useTestServer();

describe('the coding of a linked refund', () => {
  const ONE_RATE = [{ rateBasisPoints: 19_00, grossMinor: 130_80 }];
  const TWO_RATES = [
    { rateBasisPoints: 7_00, grossMinor: 107_00 },
    { rateBasisPoints: 19_00, grossMinor: 23_80 },
  ];

  async function refundCodedPurchase(refundedMinor, coding) {
    const company = await createAccountingCompany(server);
    const purchase = await createCompletePurchase(company, { amountMinor: 130_80, mcc: '5943' });
    await updateCoding(company, purchase, coding);
    const { merchantName, issuerRef: authorizationRef } = purchase;
    await server.issuer.simulateRefund(company.card, {
      amountMinor: refundedMinor,
      merchantName,
      authorizationRef,
    });
    const items = await listMonthItems(company);
    return { company, refund: items.find(({ transaction }) => transaction.kind === 'refund') };
  }

  test("takes the purchase's account and cost centre", async () => {
    const { refund } = await refundCodedPurchase(30_00, { account: '4985', costCentre: 'Sales' });

    expect(refund).toMatchObject({ account: '4985', costCentre: 'Sales' });
  });

  test('reverses all VAT lines for a full refund', async () => {
    const { refund } = await refundCodedPurchase(130_80, { vatLines: TWO_RATES });

    expect(refund.vatLines).toEqual(TWO_RATES);
  });

  test("applies the purchase's only rate to a partial refund", async () => {
    const { refund } = await refundCodedPurchase(30_00, { vatLines: ONE_RATE });

    expect(refund.vatLines).toEqual([{ rateBasisPoints: 19_00, grossMinor: 30_00 }]);
  });

  test('does not guess the split of a partial refund between two rates', async () => {
    const { refund } = await refundCodedPurchase(30_00, { vatLines: TWO_RATES });

    expect(refund.vatLines).toEqual([]);
  });

  test("is overridden by an admin's edit", async () => {
    const { company, refund } = await refundCodedPurchase(30_00, { account: '4985', vatLines: ONE_RATE });

    const { body } = await updateCoding(company, refund.transaction, { account: null, vatLines: [] });

    expect(body).toMatchObject({ account: '4930', vatLines: [] });
  });
});
