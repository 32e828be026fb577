import type { ZodType } from "zod";
import type { KeyValueStore, Unsubscribe } from "../device";

/** A small record kept as JSON under one key. */
export type StoredValue<Value> = {
  get: () => Value;
  update: (changes: Partial<Value>) => void;
  subscribe: (listener: () => void) => Unsubscribe;
};

/** `schema` must give every field a default. */
export const storedValue = <Value>(
  store: KeyValueStore,
  key: string,
  schema: ZodType<Value>,
): StoredValue<Value> => {
  let value: Value;
  try {
    value = schema.parse(JSON.parse(store.get(key) ?? "{}"));
  } catch {
    value = schema.parse({});
  }

  const listeners = new Set<() => void>();
  return {
    get: () => value,
    update: (changes) => {
      const next = { ...value, ...changes };
      store.set(key, JSON.stringify(next));
      value = next;
      listeners.forEach((listener) => listener());
    },
    subscribe: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
};
