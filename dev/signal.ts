export type Signal<Value> = {
  get: () => Value;
  set: (value: Value) => void;
  subscribe: (listener: () => void) => () => void;
};

/** A value that tells its listeners when it is set. */
export const signal = <Value>(value: Value): Signal<Value> => {
  const target = new EventTarget();
  return {
    get: () => value,
    set: (next) => {
      value = next;
      target.dispatchEvent(new Event("set"));
    },
    subscribe: (listener) => {
      target.addEventListener("set", listener);
      return () => target.removeEventListener("set", listener);
    },
  };
};
