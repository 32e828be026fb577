import { and, count, eq, isNotNull, isNull, sql } from "drizzle-orm";
import type { Card } from "../database/records";
import { sessions, stockEntries } from "../database/tables";
import { outlook, type Outlook, type Usage } from "../rules/forecast";
import { curveMoments, stockCurve, type StockPoint } from "../rules/stock-curve";
import type { Instant } from "../rules/time";
import { readCard, readRecentUse } from "./card-views";
import type { Collection } from "./collection";
import { usedBetween } from "./ledger";
import { rank, type Ranked } from "./ranking";
import { required } from "./refusal";

export type CardDetails = Card &
  Usage & {
    sessionCount: number;
    curve: StockPoint[];
    bestPipes: Ranked[];
    outlook: Outlook | null;
  };

export const cardDetails = ({ database, device }: Collection, cardId: string): Promise<CardDetails | null> =>
  database.read(async (db) => {
    const card = await readCard(db, cardId);
    if (!card) return null;

    const now = device.clock.now();
    const ofCard = eq(sessions.cardId, cardId);
    const drawn = and(ofCard, isNull(sessions.countedIn));
    const firstDraw = sql<Instant | null>`(select min(started_at) from ${sessions} where ${drawn})`;
    const smoked = required(
      await db.select({ count: count(), firstDraw }).from(sessions).where(ofCard).get(),
    );
    const entries = await db
      .select()
      .from(stockEntries)
      .where(eq(stockEntries.cardId, cardId))
      .orderBy(stockEntries.seq);
    const moments = curveMoments(entries, smoked.firstDraw, now);
    const used = await usedBetween(db, sessions.startedAt, [Number.MIN_SAFE_INTEGER, ...moments], drawn);
    const forecastable = { ...card, ...(await readRecentUse(db, now, ofCard))(cardId) };

    return {
      ...forecastable,
      outlook: outlook(forecastable, now),
      sessionCount: smoked.count,
      curve: stockCurve(entries, moments, used, card.stock),
      bestPipes: await rank(
        db,
        "pipe",
        and(ofCard, isNotNull(sessions.rating), isNotNull(sessions.pipeId)),
        "rating",
      ),
    };
  });
