import { eq } from "drizzle-orm";
import type { Db } from "../database";
import type { Session } from "../database/records";
import { pipes, sessions } from "../database/tables";
import { fold } from "../rules/search";
import type { SessionInput } from "../validation/session-form";
import { track } from "./analytics";
import { readCard } from "./card-views";
import type { Collection } from "./collection";
import { takeSeq } from "./ledger";
import { Refusal, required } from "./refusal";
import { asInput } from "./session-draft";
import {
  planSession,
  readPartners,
  readSession,
  type SessionAnswers,
  type SessionPlan,
} from "./session-plan";
import { writeStock, type Settle } from "./stock-write";

/** What undoes a save or a delete: the session as it was, or null where there was none. */
export type SessionUndo = { id: string; was: Session | null };

/** `undo` is null where nothing was saved, because the plan's question has to be answered first. */
export type SessionOutcome = SessionPlan & { undo: SessionUndo | null };

const resettle = async (db: Db, settle: Settle, cardId: string | null): Promise<void> => {
  const card = await readCard(db, cardId);
  if (card) await settle(card);
};

const saveSession = (
  collection: Collection,
  prepare: (db: Db) => Promise<[Session | null, SessionInput]>,
  answers: SessionAnswers,
): Promise<SessionOutcome> =>
  writeStock(collection, async (db, settle) => {
    const [was, input] = await prepare(db);
    const plan = await planSession(
      db,
      collection,
      was,
      { ...input, ...(await readPartners(db, input)) },
      answers,
    );
    const { startedAt, cardId } = plan.fields;
    if (startedAt !== was?.startedAt && startedAt > collection.device.clock.now())
      throw new Refusal("futureStart");
    if (plan.question) return { ...plan, undo: null };

    const id = was?.id ?? collection.device.newId();
    const row = {
      ...plan.fields,
      puffs: input.puffs,
      rating: input.rating,
      notes: input.notes,
      notesKey: fold(input.notes),
    };
    if (was) await db.update(sessions).set(row).where(eq(sessions.seq, was.seq));
    else await db.insert(sessions).values({ ...row, id, seq: await takeSeq(db) });

    if (was && was.cardId !== cardId) await resettle(db, settle, was.cardId);
    if (plan.stock) await settle(plan.stock.card, { stock: plan.stock.leaves });
    return { ...plan, undo: { id, was } };
  });

export const logSession = async (
  collection: Collection,
  input: SessionInput,
  answers: SessionAnswers = {},
): Promise<SessionOutcome> => {
  const outcome = await saveSession(collection, async () => [null, input], answers);
  if (outcome.undo) track(collection, "session_logged");
  return outcome;
};

export const editSession = (
  collection: Collection,
  id: string,
  changes: Partial<SessionInput>,
  answers: SessionAnswers = {},
): Promise<SessionOutcome> =>
  saveSession(
    collection,
    async (db) => {
      const was = required(await readSession(db, id));
      return [was, { ...asInput(was), ...changes }];
    },
    answers,
  );

/** Puts a session back as it was, in its old place in the order. Gives what would undo that in turn. */
export const undoSession = (collection: Collection, { id, was }: SessionUndo): Promise<SessionUndo> =>
  writeStock(collection, async (db, settle) => {
    const current = await db.delete(sessions).where(eq(sessions.id, id)).returning().get();
    if (was) {
      // Its pipe or card may have been deleted in the meantime.
      const card = await readCard(db, was.cardId);
      const hasPipe = was.pipeId !== null && (await db.$count(pipes, eq(pipes.id, was.pipeId))) > 0;
      await db
        .insert(sessions)
        .values({ ...was, cardId: card?.id ?? null, pipeId: hasPipe ? was.pipeId : null });
      if (card) await settle(card);
    }
    if (current && current.cardId !== was?.cardId) await resettle(db, settle, current.cardId);
    return { id, was: current ?? null };
  });

export const deleteSession = (collection: Collection, id: string): Promise<SessionUndo> =>
  undoSession(collection, { id, was: null });
