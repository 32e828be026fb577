import { useMemo } from "react";
import {
  catalogManufacturers,
  heldCardId,
  searchCatalog,
  type CatalogEntry,
  type CatalogFilter,
} from "../services/catalog";
import { readingHook } from "./queries";

export const useCatalog = (filter: CatalogFilter): CatalogEntry[] =>
  useMemo(() => searchCatalog(filter), [filter]);
export const useManufacturers = (): string[] => useMemo(() => catalogManufacturers(), []);
export const useHeldCardId = readingHook(heldCardId, { transient: true });
