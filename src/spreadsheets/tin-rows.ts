import { entryOf } from "./maps";
import { nameKey } from "./names";
import type { RowReader } from "./row-reader";
import { joinNotes, underHeader } from "./text-cells";
import { cardNoteParts, checkStock, readCard, type CardRow } from "./tobacco-rows";

const SHARED = ["cut", "strength", "moisture", "lowThreshold"] as const;

type Merged = { card: CardRow; noted: Set<string>; given: Set<string> };

/** The notes that are not among `known` yet, by a key that ignores how they are spaced. */
const freshNotes = (notes: readonly string[], known: ReadonlySet<string>): Map<string, string> => {
  const keyed = notes.map((note) => [note.normalize().replace(/\s+/g, " "), note] as const);
  return new Map(keyed.filter(([key]) => !known.has(key)));
};

/** Tins of one size stay countable; a mix of sizes is only a weight. */
const addTin = (card: CardRow, tin: CardRow): void => {
  card.stock += tin.stock;
  card.packages =
    card.packages && tin.packages && card.packageSize === tin.packageSize
      ? card.packages + tin.packages
      : null;
  if (card.packages === null) card.stockMode = "weight";
};

/**
 * Makes a reader for a file in which each row is one tin. A blend's first row gives its card;
 * each later one is added to that card, and gives null.
 */
export const tinReader = (): ((row: RowReader) => CardRow | null) => {
  const blends = new Map<string, Merged>();
  return (row) => {
    const tin = readCard(row);
    if (!row.isSound) return null;
    const key = JSON.stringify([nameKey(tin.name), nameKey(tin.manufacturer)]);
    const blend = entryOf(blends, key, () => ({
      card: tin,
      noted: new Set<string>(),
      given: new Set<string>(),
    }));
    const { card, noted, given } = blend;

    // The first tin to give a value sets it. One that disagrees is kept in the notes.
    const dissent = SHARED.flatMap((field) => {
      const cell = row.cell(field);
      const differs = given.has(field) && nameKey(String(tin[field])) !== nameKey(String(card[field]));
      return cell && differs ? [underHeader(cell)] : [];
    });
    const fresh = freshNotes([...cardNoteParts(row), ...dissent], noted);
    const notes = joinNotes(row, [...(noted.size > 0 ? [card.notes] : []), ...fresh.values()]);
    if (card !== tin) checkStock(row, card.stock + tin.stock);
    if (!row.isSound) return null;

    for (const field of SHARED.filter((each) => row.valueCell(each) && !given.has(each))) {
      Object.assign(card, { [field]: tin[field] });
      given.add(field);
    }
    for (const note of fresh.keys()) noted.add(note);
    card.notes = notes;
    if (card === tin) return card;
    if (tin.stock > 0) addTin(card, tin);
    return null;
  };
};
