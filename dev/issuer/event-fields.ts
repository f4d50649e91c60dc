import { randomInt, randomUUID } from 'node:crypto';
import type { Shipment } from '@corporate-card/core/schemas/cards';
import { DAY_MS } from '@corporate-card/server/durations';
import { getMerchant, type SimulatedPayment } from '../simulated-payment.ts';
import { getIssuerCardId } from './fake-card-issuer.ts';

const DELIVERY_DURATION_MS = 3 * DAY_MS;

/** The fields that authorization, capture and refund events share. */
export function getPaymentFields(card: { id: string }, payment: SimulatedPayment) {
  const { originalAmountMinor, originalCurrency } = payment;
  const hasOriginal = originalAmountMinor !== undefined && originalCurrency !== undefined;
  return {
    issuerCardId: getIssuerCardId(card.id),
    merchant: getMerchant(payment),
    original: hasOriginal ? { amountMinor: originalAmountMinor, currency: originalCurrency } : null,
  };
}

export function createSettlement(card: { id: string }, payment: SimulatedPayment, occurredAt: Date) {
  const { amountMinor, issuerRef = `ipi_${randomUUID()}` } = payment;
  return { ...getPaymentFields(card, payment), issuerRef, amountMinor, occurredAt };
}

export function createShipment(status: Shipment['status'], now: Date): Shipment {
  const trackingNumber = `00340434${randomInt(10 ** 11, 10 ** 12)}`;
  return {
    status,
    carrier: 'DHL',
    trackingNumber,
    trackingUrl: `https://tracking.example/${trackingNumber}`,
    estimatedDeliveryAt: new Date(now.getTime() + DELIVERY_DURATION_MS).toISOString(),
  };
}
