import type { BusinessMealRecordInput, LostReceiptDeclarationInput } from '../schemas/expense-records.ts';
import type { Receipt } from '../schemas/receipts.ts';
import type { ApiClient } from './api-client.ts';

export async function createLostReceiptDeclaration(
  api: ApiClient,
  receiptId: string,
  input: LostReceiptDeclarationInput,
): Promise<Receipt> {
  const response = await api.put<Receipt>(`/lost-receipt-declarations/${receiptId}`, input);
  return response.data;
}

export async function createBusinessMealRecord(
  api: ApiClient,
  receiptId: string,
  input: BusinessMealRecordInput,
): Promise<Receipt> {
  const response = await api.put<Receipt>(`/business-meal-records/${receiptId}`, input);
  return response.data;
}
