import { useMemo } from "react";
import { matchesAll, searchKey, searchWords } from "../rules/search";

/** The rows that hold every word of `query` in their `texts`, which must be the same function on every render. */
export const useSearch = <Row>(
  rows: readonly Row[],
  query: string | null,
  texts: (row: Row) => (string | null)[],
): readonly Row[] => {
  const searching = query !== null;
  const keys = useMemo(
    () => (searching ? rows.map((row) => searchKey(...texts(row))) : []),
    [rows, texts, searching],
  );
  return useMemo(() => {
    const words = searchWords(query ?? "");
    return words.length === 0 ? rows : rows.filter((_, index) => matchesAll(keys[index] ?? "", words));
  }, [rows, keys, query]);
};
