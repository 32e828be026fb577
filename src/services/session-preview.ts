import type { Portion } from "../rules/session";
import type { SessionDraw } from "../validation/session-form";
import type { Collection } from "./collection";
import { planSession, readPartners, readSession, type Partners, type SessionPlan } from "./session-plan";

export type SessionPreview = Partners & { plan: SessionPlan | null };

/** What the editor shows of the session in its form. While the amount cannot be read, there is no plan. */
export const previewSession = (
  collection: Collection,
  id: string | null,
  { portion, ...draw }: Omit<SessionDraw, "portion"> & { portion: Portion | null },
): Promise<SessionPreview> =>
  collection.database.read(async (db) => {
    const edited = id === null ? null : ((await readSession(db, id)) ?? null);
    const partners = await readPartners(db, draw);
    const plan =
      portion && (await planSession(db, collection, edited, { ...draw, ...partners, portion }, {}));
    return { ...partners, plan };
  });
