import { eq, or } from "drizzle-orm";
import { cards } from "../database/tables";
import { matchesAll, nameOrderKey, searchKey, searchWords } from "../rules/search";

import type { Collection } from "./collection";

export type CatalogEntry = {
  id: string;
  blend: string;
  manufacturer: string;
  cut: string;
  strength: number;
  moisture: number;
  photoAsset: string;
};

export type CatalogFilter = { query: string; manufacturer?: string; cut?: string; strength?: number };

type Catalog = { entries: CatalogEntry[]; keys: string[] };
let loaded: Catalog | undefined;

/** Metro evaluates a module when it is first required, which keeps the catalog out of start-up. */
const catalog = (): Catalog => {
  if (!loaded) {
    const entries = require("../../assets/catalog/tobaccos.json") as CatalogEntry[];
    loaded = { entries, keys: entries.map((entry) => searchKey(entry.blend, entry.manufacturer)) };
  }
  return loaded;
};

export const searchCatalog = ({ query, manufacturer, cut, strength }: CatalogFilter): CatalogEntry[] => {
  const { entries, keys } = catalog();
  const words = searchWords(query);
  return entries.filter(
    (entry, index) =>
      (manufacturer ?? entry.manufacturer) === entry.manufacturer &&
      (cut ?? entry.cut) === entry.cut &&
      (strength ?? entry.strength) === entry.strength &&
      matchesAll(keys[index] ?? "", words),
  );
};

export const catalogManufacturers = (): string[] => [
  ...new Set(catalog().entries.map((entry) => entry.manufacturer)),
];

/** The id of the user's card for a blend: one added from the catalog, or one with its name and maker. */
export const heldCardId = async ({ database }: Collection, entry: CatalogEntry): Promise<string | null> => {
  const { id, catalogId, manufacturer, nameKey } = cards;
  const candidates = await database.read((db) =>
    db
      .select({ id, catalogId, manufacturer })
      .from(cards)
      .where(or(eq(catalogId, entry.id), eq(nameKey, nameOrderKey(entry.blend)))),
  );
  const held = candidates.find(
    (card) => card.catalogId === entry.id || searchKey(card.manufacturer) === searchKey(entry.manufacturer),
  );
  return held?.id ?? null;
};
