import { and, desc, eq, lt, sql } from "drizzle-orm";
import type { StockEntry } from "../database/records";
import { statement } from "../database/statement";
import { pipes, sessions } from "../database/tables";
import { applyChange, replay } from "../rules/stock";
import type { LoggedStart } from "../rules/time";
import type { Micrograms } from "../rules/weight";
import type { Page } from "../types/page";
import type { Collection } from "./collection";
import { deducted, ledgerOf, readBaseEntry, readEntries, since } from "./ledger";

const PAGE_SIZE = 20;

const drawnBefore = statement((db) => {
  const { seq, id, amount, startedAt, utcOffset } = sessions;
  return db
    .select({ seq, id, amount, startedAt, utcOffset, pipeName: pipes.name })
    .from(sessions)
    .leftJoin(pipes, eq(pipes.id, sessions.pipeId))
    .where(and(deducted, lt(seq, sql.placeholder("before"))))
    .orderBy(desc(seq))
    .limit(PAGE_SIZE + 1);
});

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
  before = Number.MAX_SAFE_INTEGER,
): Promise<Page<LedgerLine, number>> =>
  database.read(async (db) => {
    const base = await readBaseEntry(db, cardId);
    const additions = await readEntries(db, cardId, base.seq, before);
    const drawn = await drawnBefore(db).all({ ...since(base), before });

    const steps = [...additions, ...drawn.map((row): Drawn => ({ ...row, kind: "session" }))].sort(
      (a, b) => a.seq - b.seq,
    );
    const shown = steps.slice(-PAGE_SIZE);
    const next = steps.length > PAGE_SIZE ? shown[0]?.seq : undefined;

    const lines: LedgerLine[] = [];
    let balance = base.amount;
    if (next === undefined) {
      const settled = await readEntries(db, cardId, 0, base.seq);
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
