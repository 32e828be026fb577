import { and, count, eq, isNotNull, isNull, sql } from "drizzle-orm";
import type { Card } from "../database/records";
import { statement } from "../database/statement";
import { sessions } from "../database/tables";
import { outlook, type Outlook, type Usage } from "../rules/forecast";
import { curveMoments, stockCurve, type StockPoint } from "../rules/stock-curve";
import type { Instant } from "../rules/time";
import { readCard, recentUseAmong } from "./card-views";
import type { Collection } from "./collection";
import { readEntries, usedBetween } from "./ledger";
import { ranking, type Ranked } from "./ranking";
import { required } from "./refusal";

const ofCard = eq(sessions.cardId, sql.placeholder("cardId"));
const drawn = and(ofCard, isNull(sessions.countedIn));
const firstDraw = sql<Instant | null>`(select min(started_at) from ${sessions} where ${drawn})`;

const smoked = statement((db) => db.select({ count: count(), firstDraw }).from(sessions).where(ofCard));
const recentUse = recentUseAmong(ofCard);
const usedOverTime = usedBetween(sessions.startedAt, drawn);
const bestPipes = ranking(
  "pipe",
  and(ofCard, isNotNull(sessions.rating), isNotNull(sessions.pipeId)),
  "rating",
);

export type CardDetails = Card &
  Usage & { outlook: Outlook | null; sessionCount: number; curve: StockPoint[]; bestPipes: Ranked[] };

export const cardDetails = ({ database, device }: Collection, cardId: string): Promise<CardDetails | null> =>
  database.read(async (db) => {
    const stored = await readCard(db, cardId);
    if (!stored) return null;

    const now = device.clock.now();
    const card = { ...stored, ...(await recentUse(db, now, { cardId }))(cardId) };
    const history = required(await smoked(db).get({ cardId }));
    const entries = await readEntries(db, cardId);
    const moments = curveMoments(entries, history.firstDraw, now);
    const used = await usedOverTime(db, [Number.MIN_SAFE_INTEGER, ...moments], { cardId });
    return {
      ...card,
      outlook: outlook(card, now),
      sessionCount: history.count,
      curve: stockCurve(entries, moments, used, card.stock),
      bestPipes: await bestPipes(db, { cardId }),
    };
  });
