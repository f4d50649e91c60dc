import type { Pool } from 'pg';

/** Durable key-value state of the fakes, kept in the dev database outside the product's schema. */
export interface StateStore {
  getValue: <Value>(key: string) => Promise<Value | undefined>;
  setValue: (key: string, value: unknown) => Promise<void>;
  /** Returns the stored value, which is `value` unless the key already had one. */
  initializeValue: <Value>(key: string, value: Value) => Promise<Value>;
}

const UPSERT = 'insert into dev.corporate_card_state as state values ($1, $2) on conflict (key) do update';

export function createStateStore(pool: Pool): StateStore {
  async function queryValue<Value>(name: string, text: string, values: string[]): Promise<Value | undefined> {
    const { rows } = await pool.query<{ value: Value }>({ name, text, values });
    return rows[0]?.value;
  }

  return {
    getValue: (key) => queryValue('get', 'select value from dev.corporate_card_state where key = $1', [key]),
    async setValue(key, value) {
      await queryValue('set', `${UPSERT} set value = excluded.value`, [key, JSON.stringify(value)]);
    },
    async initializeValue(key, value) {
      const text = `${UPSERT} set value = state.value returning value`;
      return (await queryValue<typeof value>('initialize', text, [key, JSON.stringify(value)])) ?? value;
    },
  };
}
