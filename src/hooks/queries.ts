import { useIsFocused } from "@react-navigation/native";
import { keepPreviousData, replaceEqualDeep, useInfiniteQuery, useQuery } from "@tanstack/react-query";
import { useId, useMemo, useState } from "react";
import type { Page } from "../types/page";
import { useCollection, type Service } from "./collection";

/** `data` is undefined until the first answer, and after a failure: an outdated figure is never left standing. */
export type Reading<Data> = { data: Data | undefined; error: Error | null; refetch: () => unknown };
export type PagedReading<Row> = Reading<Row[]> & { loadMore: () => void };

type Options = {
  /** Read again every minute too, because the answer depends on the time. */
  followsClock?: boolean;
  /** Forget the answer with its screen, so that an old one is never shown first. */
  transient?: boolean;
  /** Read again even while out of view, for the list that a save returns to. */
  eager?: boolean;
};

/** Records that did not change keep their identity wherever they moved to, so that their rows are not drawn again. */
const keepUnchanged = (before: unknown, after: unknown): unknown => {
  if (!Array.isArray(before) || !Array.isArray(after)) return replaceEqualDeep(before, after);
  const known = new Map(before.map((row: { id: string }) => [row.id, row]));
  const rows = after.map((row: { id: string }) => replaceEqualDeep(known.get(row.id), row));
  return rows.length === before.length && rows.every((row, index) => row === before[index]) ? before : rows;
};

let lastKey = 0;

/** Makes a hook that keeps a service's answer current. Only the screen in view reads again after a change. */
export const readingHook = <Args extends unknown[], Data>(
  service: Service<Args, Promise<Data>>,
  options: Options = {},
) => {
  const key = ++lastKey;
  return function useReading(...args: Args): Reading<Data> {
    const collection = useCollection();
    const { data, error, refetch } = useQuery({
      queryKey: [key, ...args],
      queryFn: () => service(collection, ...args),
      enabled: useIsFocused() || options.eager === true,
      placeholderData: keepPreviousData,
      structuralSharing: keepUnchanged,
      meta: options,
      ...(options.transient && { gcTime: 0 }),
    });
    return { data: error ? undefined : data, error, refetch };
  };
};

/** Makes a hook that reads once, as its screen opens: what a form starts from. */
export const snapshotHook = <Args extends unknown[], Data>(service: Service<Args, Promise<Data>>) =>
  function useSnapshot(...args: Args): Reading<Data> {
    const collection = useCollection();
    const [first] = useState(args);
    return useQuery({
      queryKey: [useId()],
      queryFn: () => service(collection, ...first),
      staleTime: "static",
      gcTime: 0,
    });
  };

/** Makes a hook for a list that loads as it scrolls. */
export const pagedHook = <Subject, Row, Cursor>(
  service: Service<[Subject, Cursor?], Promise<Page<Row, Cursor>>>,
) => {
  const key = ++lastKey;
  return function usePages(subject: Subject): PagedReading<Row> {
    const collection = useCollection();
    const { data, error, refetch, fetchNextPage, hasNextPage } = useInfiniteQuery({
      queryKey: [key, subject],
      queryFn: ({ pageParam }) => service(collection, subject, pageParam as Cursor | undefined),
      initialPageParam: undefined as Cursor | undefined,
      getNextPageParam: (page) => page.next,
      enabled: useIsFocused(),
      placeholderData: keepPreviousData,
      gcTime: 0,
    });
    return {
      data: useMemo(() => (error ? undefined : data?.pages.flatMap((page) => page.rows)), [data, error]),
      error,
      refetch,
      loadMore: () => void (hasNextPage && fetchNextPage({ cancelRefetch: false })),
    };
  };
};
