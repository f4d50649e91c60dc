export const PUSH_MESSAGE = {
  id: '0b0e8f0c-58d1-4c0a-9d55-3f1f4f0a7a11',
  kind: 'payments',
  title: '142,50 € bei Büro Meister',
  body: 'Bezahlt mit deiner Karte •••• 4821.',
  categoryId: 'addReceipt',
  data: {
    userId: '6f1c2b7e-1d0a-4f43-8a55-0c6d2f1b9e22',
    target: { type: 'transaction', transactionId: 'c4a7d3f2-92b1-4e68-b1c3-7d5e8a9f0b33' },
  },
};
