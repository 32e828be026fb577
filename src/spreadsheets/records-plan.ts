import { entryOf } from "./maps";
import { matchOneToOne } from "./matching";
import { askWhich, nameKey } from "./names";
import { cellsOf, type Columns, type Named } from "./own-format";
import { between, eachPaced, type Pace } from "../pace";
import type { Ask } from "./questions";
import type { Lined } from "./table";

/** What becomes of the rows of a pipes or tobacco file. `filling` is for records known only by name so far. */
export type RecordPlan<Row, Held> = { adding: Row[]; filling: { row: Row; record: Held }[]; there: Row[] };

export const planRecords = async <
  Facts,
  Row extends Lined<Facts>,
  Held extends Facts & { nameOnly: boolean },
>(
  rows: readonly Row[],
  held: readonly Held[],
  { columns, namedBy }: { columns: Columns<Facts>; namedBy: (facts: NoInfer<Facts>) => Named },
  ask: Ask,
  pace: Pace,
): Promise<RecordPlan<Row, Held>> => {
  const name = (facts: Facts): string => nameKey(namedBy(facts).name);
  const maker = (facts: Facts): string => nameKey(namedBy(facts).maker);
  const values = (facts: Facts): string => JSON.stringify(cellsOf(columns, facts));
  const matches = await matchOneToOne(
    rows,
    held,
    (record) => ({ name: name(record), maker: maker(record), values: values(record) }),
    [
      (row) => ({ values: values(row) }),
      (row) => ({ name: name(row), maker: maker(row) }),
      (row) => ({ name: name(row), maker: maker(row) || undefined }),
    ],
    between(pace, 0, 0.9),
  );

  // A session may have named its pipe or blend without the maker that this file gives.
  const taken = new Set(matches.values());
  const makerless = held.filter((record) => record.nameOnly && !taken.has(record) && maker(record) === "");
  const namesakes = new Map<string, (Named & { row: Row })[]>();
  await eachPaced(makerless.length > 0 ? rows : [], between(pace, 0.9, 1), (row) =>
    entryOf(namesakes, name(row), () => []).push({ ...namedBy(row), row }),
  );
  for (const record of makerless) {
    const candidates = namesakes.get(name(record))?.filter(({ row }) => !matches.has(row)) ?? [];
    const chosen = askWhich(ask, "whichRow", namedBy(record), candidates, ({ row }) => String(row.line));
    if (chosen) matches.set(chosen.row, record);
  }

  const plan: RecordPlan<Row, Held> = { adding: [], filling: [], there: [] };
  for (const row of rows) {
    const record = matches.get(row);
    if (record?.nameOnly) plan.filling.push({ row, record });
    else plan[record ? "there" : "adding"].push(row);
  }
  return plan;
};
