import { eq, getTableColumns, sql } from "drizzle-orm";
import type { Db } from "../database";
import type { Pipe } from "../database/records";
import { selectAll } from "../database/select-all";
import { statement } from "../database/statement";
import { pipePhotos, pipes, sessions } from "../database/tables";
import { inRotationOrder, type Rest } from "../rules/rotation";
import type { Instant } from "../rules/time";
import type { Collection } from "./collection";
import { ranking, type Ranked } from "./ranking";

export type PipeRow = Rest &
  Pick<Pipe, "id" | "name" | "maker" | "shape" | "inRotation"> & { photo: string | null };

const lastSessionEnd = sql<Instant | null>`(select max(ended_at) from sessions where pipe_id = pipes.id)`;

const photo = sql<
  string | null
>`(select file_name from pipe_photos where pipe_id = pipes.id order by position limit 1)`;

/** Every pipe, in rotation order as of now. */
export const listPipes = async ({ database, device }: Collection): Promise<PipeRow[]> => {
  const { id, name, maker, shape, inRotation, restHours, dryingUntil } = pipes;
  const byName = await database.read((db) =>
    selectAll(
      db,
      pipes,
      { id, name, maker, shape, inRotation, restHours, dryingUntil, lastSessionEnd, photo },
      pipes.nameKey,
    ),
  );
  return inRotationOrder(byName, device.clock.now());
};

export type RestedPipe = Pipe & Rest;
export type PipeRecord = RestedPipe & { photos: string[] };

const wanted = sql.placeholder("pipeId");
const pipeById = statement((db) =>
  db
    .select({ ...getTableColumns(pipes), lastSessionEnd })
    .from(pipes)
    .where(eq(pipes.id, wanted)),
);
const photosOf = statement((db) =>
  db
    .select({ fileName: pipePhotos.fileName })
    .from(pipePhotos)
    .where(eq(pipePhotos.pipeId, wanted))
    .orderBy(pipePhotos.position),
);

export const mostSmokedIn = ranking("card", eq(sessions.pipeId, wanted), "use");

export const readPipe = async (db: Db, pipeId: string | null): Promise<RestedPipe | null> =>
  pipeId === null ? null : ((await pipeById(db).get({ pipeId })) ?? null);

const readWithPhotos = async (db: Db, pipeId: string | null): Promise<PipeRecord | null> => {
  const pipe = await readPipe(db, pipeId);
  if (!pipe) return null;
  const photos = await photosOf(db).all({ pipeId });
  return { ...pipe, photos: photos.map((photo) => photo.fileName) };
};

export const findPipe = ({ database }: Collection, pipeId: string | null): Promise<PipeRecord | null> =>
  database.read((db) => readWithPhotos(db, pipeId));

export type PipeDetails = PipeRecord & { sessionCount: number; topCards: Ranked[] };

export const pipeDetails = ({ database }: Collection, pipeId: string): Promise<PipeDetails | null> =>
  database.read(async (db) => {
    const pipe = await readWithPhotos(db, pipeId);
    if (!pipe) return null;
    return {
      ...pipe,
      sessionCount: await db.$count(sessions, eq(sessions.pipeId, pipeId)),
      topCards: await mostSmokedIn(db, { pipeId }),
    };
  });
