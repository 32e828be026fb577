import { count, desc, eq, sql, type SQL } from "drizzle-orm";
import type { Db } from "../database";
import { statement, type Params } from "../database/statement";
import { cards, pipes, sessions } from "../database/tables";
import { t } from "../locales";
import { nameOrderKey } from "../rules/search";
import type { Micrograms } from "../rules/weight";

/** A pipe or tobacco over some sessions. The deleted ones count together, with a null id and name. */
export type Ranked = {
  id: string | null;
  name: string | null;
  sessions: number;
  used: Micrograms;
  rating: number | null;
};

const SUBJECTS = {
  pipe: { table: pipes, link: sessions.pipeId },
  card: { table: cards, link: sessions.cardId },
};

const leaders = (db: Db, subject: keyof typeof SUBJECTS, among: SQL | undefined, by: "use" | "rating") => {
  const { table, link } = SUBJECTS[subject];
  const totals = db
    .select({
      id: link,
      times: count().as("times"),
      used: sql<Micrograms>`sum(${sessions.amount})`.as("used"),
      rating: sql<number | null>`avg(${sessions.rating})`.as("rating"),
    })
    .from(sessions)
    .where(among)
    .groupBy(link)
    .as("totals");
  const byUse = [
    desc(totals.times),
    desc(totals.used),
    sql`ifnull(${table.nameKey}, ${nameOrderKey(t(`common.deleted.${subject}`))})`,
  ];
  return db
    .select({
      id: totals.id,
      name: table.name,
      sessions: totals.times,
      used: totals.used,
      rating: totals.rating,
    })
    .from(totals)
    .leftJoin(table, eq(table.id, totals.id))
    .orderBy(...(by === "rating" ? [desc(totals.rating), ...byUse] : byUse))
    .limit(5);
};

/** Makes the query for the five pipes or tobaccos that lead among some sessions: by count, weight and name, or first by rating. */
export const ranking = (
  subject: keyof typeof SUBJECTS,
  among: SQL | undefined,
  by: "use" | "rating",
): ((db: Db, params: Params) => Promise<Ranked[]>) => {
  const query = statement((db) => leaders(db, subject, among, by));
  return (db, params) => query(db).all(params);
};
