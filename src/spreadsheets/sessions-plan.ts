import { portionWeight } from "../rules/session";
import { startOfDay, wallTimeOf } from "../rules/time";
import type { Micrograms } from "../rules/weight";
import { remembered } from "./maps";
import { matchOneToOne } from "./matching";
import { directoryOf, nameKey } from "./names";
import type { Named, SessionFacts } from "./own-format";
import { between, eachPaced, type Pace } from "../pace";
import type { Ask } from "./questions";
import type { SessionRow } from "./session-rows";
import type { Lined } from "./table";

type Row = Lined<SessionRow>;
/** One that the collection does not hold yet has no id. */
export type Link = Named & { id?: string; bowlSize?: Micrograms | null };

export type SessionsPlan = {
  adding: (Lined<SessionFacts> & { pipe: Link | null; tobacco: Link | null })[];
  there: Row[];
  newPipes: Named[];
  newCards: Named[];
};

export type Holdings = {
  sessions: readonly SessionFacts[];
  pipes: readonly (Link & { id: string })[];
  cards: readonly (Link & { id: string })[];
  usualBowl: Micrograms;
};

type Traits = Record<
  "wall" | "instant" | "amount" | "rest" | "pipe" | "maker" | "blend" | "blender",
  string | number
>;

const matchSessions = (rows: readonly Row[], held: Holdings, pace: Pace): Promise<Map<Row, SessionFacts>> => {
  const key = remembered(nameKey);
  const pipeNames = new Set(held.pipes.map(({ name }) => key(name)));
  const blendNames = new Set(held.cards.map(({ name }) => key(name)));
  const traitsOf = (session: Omit<SessionFacts, "amount">, amount: Micrograms): Traits => ({
    wall: wallTimeOf(session),
    instant: session.startedAt,
    amount,
    rest: `${session.endedAt - session.startedAt} ${session.puffs} ${session.rating} ${session.notes}`,
    pipe: key(session.pipe?.name),
    maker: key(session.pipe?.maker),
    blend: key(session.tobacco?.name),
    blender: key(session.tobacco?.maker),
  });
  // By the clock on the wall, since a file without offsets gives other instants after travel.
  const equal = (row: Row): Partial<Traits> => ({
    ...traitsOf(row, portionWeight(row.portion, null, held.usualBowl)),
    instant: undefined,
  });

  /** Allows for what may have changed since: a maker filled in, a bowl size, an edit, a name that is gone. */
  const alike = (row: Row): Partial<Traits> => {
    const traits = equal(row);
    const named = { ...traits, maker: traits.maker || undefined, blender: traits.blender || undefined };
    const wall = wallTimeOf(row);
    // A day alone does not tell two sessions apart.
    if (wall === startOfDay(wall)) return "weight" in row.portion ? named : { ...named, amount: undefined };
    const pipeIsGone = row.pipe !== null && !pipeNames.has(key(row.pipe.name));
    const blendIsGone = row.tobacco !== null && !blendNames.has(key(row.tobacco.name));
    if (!pipeIsGone && !blendIsGone) return { ...named, amount: undefined, rest: undefined };
    return {
      ...named,
      ...(pipeIsGone && { pipe: undefined, maker: undefined }),
      ...(blendIsGone && { blend: undefined, blender: undefined }),
    };
  };
  const inAnotherZone = (row: Row): Partial<Traits> => ({
    ...alike(row),
    wall: undefined,
    instant: row.startedAt,
  });

  const ofRecord = (session: SessionFacts): Traits => traitsOf(session, session.amount);
  return matchOneToOne(rows, held.sessions, ofRecord, [equal, alike, inAnotherZone], pace);
};

export const planSessions = async (
  rows: readonly Row[],
  held: Holdings,
  ask: Ask,
  pace: Pace,
): Promise<SessionsPlan> => {
  const matches = await matchSessions(rows, held, between(pace, 0, 0.7));
  const pipes = directoryOf(held.pipes, ask);
  const cards = directoryOf(held.cards, ask);
  const plan: SessionsPlan = { adding: [], there: [], newPipes: pipes.missing, newCards: cards.missing };
  await eachPaced(rows, between(pace, 0.7, 1), (row) => {
    if (matches.has(row)) return void plan.there.push(row);
    const pipe: Link | null | undefined = row.pipe && pipes.find(row.pipe);
    const tobacco = row.tobacco && cards.find(row.tobacco);
    if (pipe === undefined || tobacco === undefined) return;
    const amount = portionWeight(row.portion, pipe?.bowlSize ?? null, held.usualBowl);
    plan.adding.push({ ...row, pipe, tobacco, amount });
  });
  return plan;
};
