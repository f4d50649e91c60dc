import { randomUUID } from 'node:crypto';

/** A Stripe object as JSON. The mock uses no SDK types, so that it cannot inherit the adapter's assumptions. */
export interface StripeObject {
  id: string;
  object: string;
  created: number;
  [field: string]: unknown;
}

export interface MockCard extends StripeObject {
  status: string;
  type: string;
  currency: string;
  last4: string;
  shipping: object | null;
}

export interface MockEvent extends StripeObject {
  type: string;
  data: { object: StripeObject };
}

export function createObject(object: string, idPrefix: string): StripeObject {
  const id = `${idPrefix}_${randomUUID().replaceAll('-', '')}`;
  return { id, object, created: Math.floor(Date.now() / 1000), livemode: false };
}

export function createEvent(type: string, object: StripeObject): MockEvent {
  return {
    ...createObject('event', 'evt'),
    type,
    pending_webhooks: 1,
    data: { object: structuredClone(object) },
  };
}

export class StripeApiError extends Error {
  readonly status: number;
  readonly fields: { type: string; code?: string };

  constructor(
    status: number,
    message: string,
    fields: StripeApiError['fields'] = { type: 'invalid_request_error' },
  ) {
    super(message);
    this.status = status;
    this.fields = fields;
  }
}

/** The objects and events of the mock's Stripe account. */
export class StripeState {
  readonly objects = new Map<string, StripeObject>();
  readonly events: MockEvent[] = [];

  addObject<Stored extends StripeObject>(object: Stored): Stored {
    this.objects.set(object.id, object);
    return object;
  }

  getObject(id: string): StripeObject {
    const object = this.objects.get(id);
    if (object) return object;
    throw new StripeApiError(404, `No such object: '${id}'`, {
      type: 'invalid_request_error',
      code: 'resource_missing',
    });
  }

  getCard(id: string): MockCard {
    return this.getObject(id) as MockCard;
  }

  listObjects(objectName: string): StripeObject[] {
    return [...this.objects.values()].filter(({ object }) => object === objectName);
  }

  addEvent(type: string, object: StripeObject): MockEvent {
    const event = createEvent(type, object);
    this.events.push(event);
    return event;
  }
}
