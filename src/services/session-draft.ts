import { desc, eq, gt, type SQL } from "drizzle-orm";
import type { Db } from "../database";
import type { Session } from "../database/records";
import { cards, pipes, sessions } from "../database/tables";
import type { LoggedStart } from "../rules/time";
import { timedSession } from "../rules/timer";
import type { SessionRequest } from "../types/routes";
import type { SessionInput } from "../validation/session-form";
import type { Collection } from "./collection";
import { listPipes } from "./pipe-views";
import { required } from "./refusal";
import { readSession } from "./session-plan";
import { previewSession, type SessionPreview } from "./session-preview";

export const asInput = ({
  pipeId,
  cardId,
  startedAt,
  endedAt,
  amount,
  rating,
  puffs,
  notes,
}: Session): SessionInput => ({
  pipeId,
  cardId,
  portion: { weight: amount },
  startedAt,
  duration: endedAt - startedAt,
  rating,
  puffs,
  notes,
});

const ONE_BOWL_NOW = {
  portion: { bowls: 1 },
  startedAt: null,
  duration: 0,
  rating: null,
  puffs: 0,
  notes: "",
};

const lastSmokedInStock = async (db: Db, among?: SQL): Promise<string | null> => {
  const last = await db
    .select({ id: sessions.cardId, stock: cards.stock })
    .from(sessions)
    .leftJoin(cards, eq(cards.id, sessions.cardId))
    .where(among)
    .orderBy(desc(sessions.startedAt), desc(sessions.seq))
    .limit(1)
    .get();
  return last?.stock ? last.id : null;
};

const onlyCardInStock = async (db: Db): Promise<string | null> => {
  const [first, second] = await db.select({ id: cards.id }).from(cards).where(gt(cards.stock, 0)).limit(2);
  return first && !second ? first.id : null;
};

const likelyCard = async (db: Db, pipeId: string | null): Promise<string | null> =>
  (pipeId === null ? null : await lastSmokedInStock(db, eq(sessions.pipeId, pipeId))) ??
  (await lastSmokedInStock(db)) ??
  (await onlyCardInStock(db));

const likelyPipe = async (collection: Collection, wanted: string | null): Promise<string | null> => {
  if (wanted !== null && (await collection.database.read((db) => db.$count(pipes, eq(pipes.id, wanted)))))
    return wanted;
  return (await listPipes(collection)).find((pipe) => pipe.inRotation)?.id ?? null;
};

const newSession = async (collection: Collection, request: SessionRequest): Promise<SessionInput> => {
  const { database, device } = collection;
  const { repeat } = request;
  if (repeat !== undefined) {
    const { pipeId, cardId, amount } = required(await database.read((db) => readSession(db, repeat)));
    return { ...ONE_BOWL_NOW, pipeId, cardId, portion: { weight: amount } };
  }
  const timer = request.fromTimer ? collection.timer.get() : null;
  const pipeId = request.pipeId ?? (await likelyPipe(collection, timer?.pipeId ?? null));
  const cardId = request.cardId ?? (await database.read((db) => likelyCard(db, pipeId)));
  return { ...ONE_BOWL_NOW, ...(timer && timedSession(timer, device.clock.now())), pipeId, cardId };
};

/** `logged` is the start of the session being edited, and null for a new one. */
export type SessionDraft = { input: SessionInput; logged: LoggedStart | null; preview: SessionPreview };

/** The session that the editor opens with, ready to be saved as it is wherever that can be known. */
export const sessionDraft = async (
  collection: Collection,
  request: SessionRequest,
): Promise<SessionDraft> => {
  const { id = null } = request;
  const logged = id === null ? null : required(await collection.database.read((db) => readSession(db, id)));
  const input = logged ? asInput(logged) : await newSession(collection, request);
  return { input, logged, preview: await previewSession(collection, id, input) };
};
