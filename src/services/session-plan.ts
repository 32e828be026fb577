import { eq } from "drizzle-orm";
import type { Db } from "../database";
import type { Card, Session } from "../database/records";
import { sessions } from "../database/tables";
import { portionWeight, predatesCard, startOf } from "../rules/session";
import { deducts, effectOf, type DrawEffect, type Ledger } from "../rules/stock";
import { zoneWhereLogged } from "../rules/time";
import type { SessionDraw } from "../validation/session-form";
import { readCard } from "./card-views";
import type { Collection } from "./collection";
import { readBaseEntry, readLedger, weighingOf } from "./ledger";
import { readPipe, type RestedPipe } from "./pipe-views";
import { required } from "./refusal";

/** What the user has answered so far: whether an early session comes from stock, and whether to overdraw. */
export type SessionAnswers = { fromStock?: boolean; overdraw?: true };
export type SessionQuestion = keyof SessionAnswers;

export type SessionPlan = {
  fields: Pick<Session, "pipeId" | "cardId" | "startedAt" | "endedAt" | "utcOffset" | "amount" | "countedIn">;
  /** Null where the session has no card. */
  stock: (DrawEffect & { card: Card }) | null;
  /** What must be asked before it is saved. */
  question: SessionQuestion | null;
};

export const readSession = (db: Db, id: string): Promise<Session | undefined> =>
  db.select().from(sessions).where(eq(sessions.id, id)).get();

/** A session's pipe and card. */
export type Partners = { pipe: RestedPipe | null; card: Card | null };

export const readPartners = async (
  db: Db,
  { pipeId, cardId }: Pick<Session, "pipeId" | "cardId">,
): Promise<Partners> => ({
  pipe: pipeId === null ? null : required(await readPipe(db, pipeId)),
  card: cardId === null ? null : required(await readCard(db, cardId)),
});

/** A new session comes last in the order, so the card's stock can stand for everything before it. */
const ledgerWithout = async (db: Db, card: Card, session: Session | null): Promise<Ledger> =>
  session
    ? readLedger(db, card.id, session.seq)
    : {
        weighing: weighingOf(await readBaseEntry(db, card.id)),
        runs: [{ seq: 0, amount: card.stock, packages: null, used: 0 }],
      };

/** Works out what saving would do to the session `before` (null for a new one). The editor's preview uses it too. */
export const planSession = async (
  db: Db,
  { device: { clock }, settings }: Collection,
  before: Session | null,
  input: SessionDraw & Partners,
  answers: SessionAnswers,
): Promise<SessionPlan> => {
  const { pipeId, cardId, pipe, card } = input;
  const amount = portionWeight(input.portion, pipe?.bowlSize ?? null, settings.get().bowlSize);
  const startedAt = startOf(input.startedAt, input.duration, clock.now());
  const start = { startedAt, utcOffset: zoneWhereLogged(before, clock.zone)(startedAt) };
  const fields = {
    ...start,
    pipeId,
    cardId,
    amount,
    endedAt: startedAt + input.duration,
    countedIn: before?.countedIn ?? null,
  };
  if (card === null) return { fields, stock: null, question: null };

  const ledger = await ledgerWithout(db, card, before);
  const draw = { seq: before?.seq ?? Infinity, startedAt, amount };
  const onThisCard = before?.cardId === cardId ? before : null;

  const early = predatesCard(start, card.createdAt, clock.zone);
  const answerStands =
    fields.countedIn === "import" ||
    (early && onThisCard !== null && predatesCard(onThisCard, card.createdAt, clock.zone)) ||
    onThisCard?.startedAt === startedAt;
  if (!answerStands) fields.countedIn = early && answers.fromStock === false ? "opening" : null;

  const effect = effectOf(ledger, { ...draw, countedIn: fields.countedIn }, settings.get().unit);
  const drewAsMuch = onThisCard !== null && onThisCard.amount === amount && deducts(ledger, onThisCard);
  const asksFromStock = early && !answerStands && effect.deducts && answers.fromStock === undefined;
  const asksOverdraw = effect.overdraws && !drewAsMuch && !answers.overdraw;
  return {
    fields,
    stock: { ...effect, card },
    question: asksFromStock ? "fromStock" : asksOverdraw ? "overdraw" : null,
  };
};
