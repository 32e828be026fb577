import { createContext, useCallback, useContext, type Context } from "react";
import type { Device } from "../device";
import type { Collection } from "../services/collection";

export const useProvided = <Value>(context: Context<Value | null>): Value => {
  const value = useContext(context);
  if (value === null) throw new Error("A hook was used outside its provider");
  return value;
};

export const CollectionContext = createContext<Collection | null>(null);

export const useCollection = (): Collection => useProvided(CollectionContext);

export const useDevice = (): Device => useCollection().device;

export type Service<Args extends unknown[], Result> = (collection: Collection, ...args: Args) => Result;

/** Makes a hook that gives a service, ready to call on the open collection. */
export const actionHook = <Args extends unknown[], Result>(service: Service<Args, Result>) =>
  function useAction(): (...args: Args) => Result {
    const collection = useCollection();
    return useCallback((...args) => service(collection, ...args), [collection]);
  };
