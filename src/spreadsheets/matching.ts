import { entryOf } from "./maps";
import { eachPaced, type Pace } from "../pace";

type Traits = Record<string, string | number | boolean>;

/**
 * Pairs rows with records, one to one. Each pass says what a row wants of its record, the strictest pass first;
 * a trait that it leaves undefined may be anything. Indexes keep the time in step with the rows.
 */
export const matchOneToOne = async <Row, Held, Known extends Traits>(
  rows: readonly Row[],
  records: readonly Held[],
  traitsOf: (record: Held) => Known,
  passes: readonly ((row: Row) => Partial<Known>)[],
  pace: Pace,
): Promise<Map<Row, Held>> => {
  const matches = new Map<Row, Held>();
  const free = new Set(records);

  for (const [number, wants] of passes.entries()) {
    if (free.size === 0) break;
    const rest: Pace = () => pace(number / passes.length);
    const byTraitNames = new Map<string, [Row, Partial<Known>][]>();
    await eachPaced(rows, rest, (row) => {
      if (matches.has(row)) return;
      const wanted = wants(row);
      const names = Object.keys(wanted).filter((name) => wanted[name] !== undefined);
      entryOf(byTraitNames, names.join(), () => []).push([row, wanted]);
    });

    // Rows that ask for more choose first.
    for (const [joined, seekers] of [...byTraitNames].sort(([a], [b]) => b.length - a.length)) {
      const names = joined.split(",");
      const keyOf = (traits: Partial<Known>): string => JSON.stringify(names.map((name) => traits[name]));
      const index = new Map<string, Held[]>();
      await eachPaced([...free].reverse(), rest, (record) =>
        entryOf(index, keyOf(traitsOf(record)), () => []).push(record),
      );
      await eachPaced(seekers, rest, ([row, wanted]) => {
        const record = index.get(keyOf(wanted))?.pop();
        if (record === undefined) return;
        matches.set(row, record);
        free.delete(record);
      });
    }
  }
  return matches;
};
