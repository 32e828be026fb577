import { QueryClient } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { MINUTE } from "../rules/time";
import type { Collection } from "../services/collection";

/** The cache of what screens have read. It goes stale with each commit, and as time passes. */
export const useLiveQueries = ({ database, device }: Collection): QueryClient => {
  const [client] = useState(
    () =>
      new QueryClient({
        defaultOptions: { queries: { networkMode: "always", staleTime: Infinity, retry: false } },
      }),
  );

  useEffect(() => {
    const refresh = (): void => void client.invalidateQueries();
    const stops = [database.onCommit(refresh), device.clock.onJump(refresh)];
    const interval = setInterval(
      () => void client.invalidateQueries({ predicate: (query) => query.meta?.followsClock === true }),
      MINUTE,
    );
    return () => {
      clearInterval(interval);
      stops.forEach((stop) => stop());
    };
  }, [client, database, device]);

  return client;
};
