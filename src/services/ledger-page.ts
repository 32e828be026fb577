import { and, desc, eq, lt } from "drizzle-orm";
import type { StockEntry } from "../database/records";
import { pipes, sessions, stockEntries } from "../database/tables";
import { applyChange, replay } from "../rules/stock";
import type { LoggedStart } from "../rules/time";
import type { Micrograms } from "../rules/weight";
import type { Page } from "../types/page";
import type { Collection } from "./collection";
import { deductedAfter, ledgerOf, readAdditions, readBaseEntry } from "./ledger";

const PAGE_SIZE = 20;

type Drawn = LoggedStart & {
  kind: "session";
  seq: number;
  id: string;
  amount: Micrograms;
  pipeName: string | null;
};

/** One step of the sum that gives a card's stock, with the stock after it. An entry that a later Set stock settled has none. */
export type LedgerLine = (StockEntry | Drawn) & { balance: Micrograms | null };

/** The ledger, newest first, from before a place in the order of recording. The last page ends with the settled entries. */
export const ledgerPage = (
  { database }: Collection,
  cardId: string,
  before?: number,
): Promise<Page<LedgerLine, number>> =>
  database.read(async (db) => {
    const base = await readBaseEntry(db, cardId);
    const additions = await readAdditions(db, base, before);
    const { seq, id, amount, startedAt, utcOffset } = sessions;
    const drawn = await db
      .select({ seq, id, amount, startedAt, utcOffset, pipeName: pipes.name })
      .from(sessions)
      .leftJoin(pipes, eq(pipes.id, sessions.pipeId))
      .where(and(deductedAfter(base), before === undefined ? undefined : lt(seq, before)))
      .orderBy(desc(seq))
      .limit(PAGE_SIZE + 1);

    const steps = [...additions, ...drawn.map((row): Drawn => ({ ...row, kind: "session" }))].sort(
      (a, b) => a.seq - b.seq,
    );
    const shown = steps.slice(-PAGE_SIZE);
    const next = steps.length > PAGE_SIZE ? shown[0]?.seq : undefined;

    const lines: LedgerLine[] = [];
    let balance = base.amount;
    if (next === undefined) {
      const settled = await db
        .select()
        .from(stockEntries)
        .where(and(eq(stockEntries.cardId, cardId), lt(stockEntries.seq, base.seq)))
        .orderBy(stockEntries.seq);
      lines.push(...settled.map((entry) => ({ ...entry, balance: null })), { ...base, balance });
    } else {
      const earlier = additions.filter((entry) => entry.seq < next);
      balance = replay((await ledgerOf(db, base, earlier, { before: next })).runs);
    }
    for (const step of shown) {
      balance = applyChange(balance, step.kind === "session" ? -step.amount : step.amount);
      lines.push({ ...step, balance });
    }
    return { rows: lines.reverse(), next };
  });
