import type { Card } from "../database/records";
import type { Portion } from "../rules/session";
import type { SessionDraw } from "../validation/session-form";
import { readCard } from "./card-views";
import type { Collection } from "./collection";
import { readPipe, type PipeRecord } from "./pipe-views";
import { planSession, readSession, type SessionPlan } from "./session-plan";

export type SessionPreview = { pipe: PipeRecord | null; card: Card | null; plan: SessionPlan | null };

/** What the editor shows of the session in its form. While the amount cannot be read, there is no plan. */
export const previewSession = (
  collection: Collection,
  id: string | null,
  { portion, ...draw }: Omit<SessionDraw, "portion"> & { portion: Portion | null },
): Promise<SessionPreview> =>
  collection.database.read(async (db) => {
    const edited = id === null ? null : ((await readSession(db, id)) ?? null);
    return {
      pipe: await readPipe(db, draw.pipeId),
      card: await readCard(db, draw.cardId),
      plan: portion && (await planSession(db, collection, edited, { ...draw, portion }, {})),
    };
  });
