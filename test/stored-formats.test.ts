import { existsSync, readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { migrate, MIGRATIONS } from "../src/database/migrate";
import { cards, dryingEstimates, pipePhotos, pipes, sessions, stockEntries } from "../src/database/tables";
import { HOUR, MINUTE } from "../src/rules/time";
import { GRAM } from "../src/rules/weight";
import { isFromNewerApp, openCollection } from "../src/services/open-collection";
import { photoPath } from "../src/services/photos";
import { logSession } from "../src/services/sessions";
import { cachedEntitlement } from "../src/services/subscription";
import { BACKUP_VERSION } from "../src/validation/backup";
import { contentOf, restore, type Phone } from "./backup/support";
import { REBUILD_PIPES } from "./stress/later-migration";
import { newCollection, newPhone } from "./support/phone";
import { aSession } from "./support/records";
import { connectTo, dumpTables, newSqlite } from "./support/sqlite";

const WRITTEN_AT = Date.parse("2027-03-01T12:00:00Z");
const FIXTURES = path.join(__dirname, "fixtures");
const fixture = (name: string) => new Uint8Array(readFileSync(path.join(FIXTURES, name)));
const firstDatabase = () => newSqlite(fixture("version-1/collection.db"));

/** A phone as an earlier version left it, opened by this one. */
const launchOn = async (version: string): Promise<Phone> => {
  const { world, device } = await newPhone(fixture(`${version}/collection.db`));
  for (const key of ["settings", "timer"])
    world.keyValues.set(key, new TextDecoder().decode(fixture(`${version}/${key}.json`)));
  for (const folder of ["photos", "thumbnails"])
    for (const name of readdirSync(path.join(FIXTURES, version, "files", folder)))
      world.disk.set(`${folder}/${name}`, fixture(`${version}/files/${folder}/${name}`));
  return { world, device, collection: await openCollection(device) };
};

const expectFirstCollection = async ({ collection, world }: Phone) => {
  await collection.database.read(async (db) => {
    const [eclat, legend] = await db.select().from(pipes);
    expect(eclat).toMatchObject({
      name: "Éclat No. 9",
      nameKey: "eclat no 00000009",
      maker: "Chacom",
      chamberMm: 19.5,
      inRotation: true,
      notes: "For “English” blends.\n煙斗 🍂",
    });
    expect(legend).toMatchObject({
      material: "Corn Cob",
      restHours: 12,
      bowlSize: 2 * GRAM,
      dryingUntil: WRITTEN_AT + 24 * HOUR,
    });

    const [navy, nightcap] = await db.select().from(cards);
    expect(navy).toMatchObject({
      name: "Navy Flake",
      stockMode: "package",
      packageSize: 50 * GRAM,
      stock: 143_900_000,
    });
    expect(nightcap).toMatchObject({ stockMode: "weight", stock: 40 * GRAM, lowThreshold: 10 * GRAM });
    expect(await db.select().from(stockEntries)).toMatchObject([
      { seq: 1, cardId: navy.id, kind: "opening", amount: 100 * GRAM, packages: 2 },
      { seq: 2, cardId: nightcap.id, kind: "opening", amount: 50 * GRAM, packages: null },
      { seq: 4, cardId: navy.id, kind: "add", packages: 1, at: WRITTEN_AT - 60 * HOUR },
      { seq: 7, cardId: nightcap.id, kind: "set", amount: 40 * GRAM },
    ]);

    const endedAt = WRITTEN_AT - 72 * HOUR;
    expect(await db.select().from(sessions)).toMatchObject([
      {
        seq: 3,
        pipeId: eclat.id,
        startedAt: endedAt - 45 * MINUTE,
        endedAt,
        amount: 4_100_000,
        rating: 5,
        notesKey: "with a cafe creme",
      },
      { seq: 5, pipeId: legend.id, cardId: navy.id, amount: 2 * GRAM, rating: null },
      { seq: 6, pipeId: legend.id, cardId: nightcap.id },
    ]);
    expect(await db.select().from(dryingEstimates)).toMatchObject([
      { cardId: navy.id, cut: "Plug", minutes: 104 },
    ]);

    const [photo] = await db.select().from(pipePhotos);
    expect(photo.pipeId).toBe(eclat.id);
    expect(world.disk.get(photoPath("photos", photo.fileName))).toEqual(fixture("camera/1600.jpg"));
    expect(world.disk.get(photoPath("thumbnails", photo.fileName))).toEqual(fixture("camera/320.jpg"));
  });
  expect(collection.settings.get()).toMatchObject({ unit: "oz", defaultRestHours: 36, soundOn: false });
};

test("the current database and backup versions have their fixtures", () => {
  expect(existsSync(path.join(FIXTURES, `version-${MIGRATIONS.length}/backup-${BACKUP_VERSION}.zip`))).toBe(
    true,
  );
});

test("a phone that version 1 wrote opens whole, and takes a new session", async () => {
  const phone = await launchOn("version-1");
  const { collection } = phone;
  await expectFirstCollection(phone);
  expect(collection.settings.get()).toMatchObject({ ageConfirmedAt: WRITTEN_AT, analyticsOn: true });
  expect(await cachedEntitlement(collection)).toMatchObject({ active: true, plan: "annual" });

  const [{ pipeId, cardId }] = await collection.database.read((db) => db.select().from(sessions));
  expect(collection.timer.get()).toEqual({
    startedAt: WRITTEN_AT,
    runningSince: WRITTEN_AT,
    banked: 0,
    puffs: 1,
    pipeId,
  });
  expect((await logSession(collection, aSession({ pipeId, cardId }))).stock?.leaves).toBe(140_900_000);
});

test("a version-1 backup restores to what its phone held", async () => {
  const phone = await newCollection();
  expect(await restore(phone, fixture("version-1/backup-1.zip"))).toMatchObject({ createdAt: WRITTEN_AT });
  await expectFirstCollection(phone);
  expect(contentOf(phone)).toEqual(contentOf(await launchOn("version-1")));
});

test("a version-1 database ends up with the tables and indexes of a new one", async () => {
  const schemaOf = ({ world }: Phone) =>
    world.sqlite.exec("select name, sql from sqlite_master order by name");
  expect(schemaOf(await launchOn("version-1"))).toEqual(schemaOf(await newCollection()));
});

test("a later migration that rebuilds a table keeps every row and link", async () => {
  const sqlite = await firstDatabase();
  const connection = connectTo(sqlite);
  await migrate(connection);
  const before = dumpTables(sqlite);
  await connection.execute("pragma foreign_keys = on");
  await migrate(connection, [...MIGRATIONS, REBUILD_PIPES]);
  expect(dumpTables(sqlite)).toEqual({ ...before, pipes: before.pipes.map((row) => [...row, null]) });
});

test.each([
  ["fails halfway", `${REBUILD_PIPES}; delete from sessions; select * from nowhere`],
  ["would break links", "delete from pipes"],
])("a migration that %s leaves the file as it was", async (_, migration) => {
  const sqlite = await firstDatabase();
  await expect(migrate(connectTo(sqlite), [...MIGRATIONS, migration])).rejects.toThrow();
  expect(Buffer.compare(sqlite.export(), fixture("version-1/collection.db"))).toBe(0);
});

test("a database from a newer version is refused, and neither it nor any file is touched", async () => {
  const sqlite = await firstDatabase();
  sqlite.exec(`pragma user_version = ${MIGRATIONS.length + 1}; insert into loose_photos values ('a.jpg')`);
  const newer = sqlite.export();
  const { device, world } = await newPhone(newer.slice());
  const files = ["photos/a.jpg", "safety/1_a.zip", "exports/a.zip"];
  for (const file of files) world.disk.set(file, new Uint8Array(1));

  expect(await openCollection(device).catch(isFromNewerApp)).toBe(true);
  expect(Buffer.compare(world.sqlite.export(), newer)).toBe(0);
  expect([...world.disk.keys()]).toEqual(files);
  expect(world.keyValues.size).toBe(0);
});
