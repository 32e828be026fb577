import { replay } from "../../src/rules/stock";
import { GRAM } from "../../src/rules/weight";
import { readLedger } from "../../src/services/ledger";
import { editPipe } from "../../src/services/pipes";
import { readAllCards, readAllPipes } from "../../src/services/spreadsheets/records";
import { changeStock } from "../../src/services/stock-entries";
import { settled } from "../support/phone";
import { dumpTables } from "../support/sqlite";
import { newImporter } from "./importer";

const NOTHING = { pipes: 0, tobacco: 0, sessions: 0, filled: 0 };
const bowls = (count: number, date = "2026-11-24") =>
  `Date,Pipe,Tobacco,Bowls\n${`${date},Barn,Almanac,1\n`.repeat(count)}`;
const pipesFile = (count: number, word = "Pipe") =>
  ["Pipe,Shape", ...Array.from({ length: count }, (_, index) => `${word} ${index},Pot`)].join("\n");
const NAMESAKES = "Pipe,Maker\nBarn,Aldous\nBarn,Tolley";

test("rows match one to one, so equal bowls on one day all come in once", async () => {
  const { load, preview } = await newImporter();
  expect(await load(bowls(2))).toMatchObject({ sessions: 2, pipes: 1, tobacco: 1 });
  expect((await preview(bowls(3))).plan.there.map((row) => row.line)).toEqual([2, 3]);
  expect(await load(bowls(3))).toMatchObject({ ...NOTHING, sessions: 1 });
});

test("a file adds nothing again after travel, a new bowl size and a filled-in maker", async () => {
  const { load, world } = await newImporter();
  await load(bowls(2));
  await load("Pipe,Maker,Bowl size (g)\nBarn,Tolley,2");
  world.zone = "Asia/Tokyo";
  expect(await load(bowls(2))).toMatchObject(NOTHING);
});

test("a timed session is still known after its pipe was renamed", async () => {
  const { load, collection } = await newImporter();
  await load(bowls(1, "2026-11-24 19:30"));
  const [pipe] = await collection.database.read(readAllPipes);
  await editPipe(collection, pipe.id, { name: "Old Barn" });
  expect(await load(bowls(1, "2026-11-24 19:30"))).toMatchObject(NOTHING);
});

test("rows of one name are never merged, and the equal one is the one already there", async () => {
  const { load, rows } = await newImporter();
  await load("Blend,Brand,Grams\nAlmanac,G. L. Tolley,50");
  await load("Blend,Brand,Grams\nALMANAC,GL Tolley,20\nAlmanac,G. L. Tolley,50");
  expect((await rows("tobacco")).map((card) => card["Stock (g)"])).toEqual(["50", "20"]);
});

test("imported sessions take no stock and send no alert", async () => {
  const { load, rows, world, collection } = await newImporter();
  await load("Blend,Grams\nAlmanac,12\nLow,1");
  await load(bowls(3));
  const [card] = await collection.database.read(readAllCards);
  await changeStock(collection, card.id, "add", { weight: GRAM });
  await settled();
  expect((await rows("tobacco"))[0]["Stock (g)"]).toBe("13");
  expect(world.alerts).toEqual([]);
});

test("a later file fills in a card, whose stock stays equal to its ledger", async () => {
  const { load, rows, collection } = await newImporter();
  await load(bowls(1));
  const [{ id }] = await collection.database.read(readAllCards);
  await changeStock(collection, id, "add", { weight: 5 * GRAM });
  const file = "Blend,Brand,Tins,Size\nAlmanac,Tolley,2,50 g";
  expect(await load(file)).toMatchObject({ ...NOTHING, filled: 1 });

  expect(await rows("tobacco")).toMatchObject([{ "Stock (g)": "105", "Stock mode": "package" }]);
  expect(replay((await collection.database.read((db) => readLedger(db, id))).runs)).toBe(105 * GRAM);
  expect(await rows("sessions")).toMatchObject([{ "Tobacco manufacturer": "Tolley" }]);
  expect(await load(file)).toMatchObject(NOTHING);
});

test("a session that may mean either of two pipes asks which", async () => {
  const { load, rows } = await newImporter();
  await load(NAMESAKES);
  await expect(load(bowls(2))).rejects.toThrow("more than one “Barn”");
  await load(bowls(2), "2. Barn · Tolley");
  expect((await rows("sessions")).map((row) => row["Pipe maker"])).toEqual(["Tolley", "Tolley"]);
  expect(await load(bowls(2))).toMatchObject(NOTHING);
});

test("so does a name-only pipe that either of two rows may fill in", async () => {
  const { load, rows } = await newImporter();
  await load(bowls(1));
  expect(await load(NAMESAKES, "2. Barn · Tolley")).toMatchObject({ pipes: 1, filled: 1 });
  expect(await rows("sessions")).toMatchObject([{ "Pipe maker": "Tolley" }]);
});

test("the preview tells of the free limit, and the transaction holds to it", async () => {
  const { load, preview, commit, rows } = await newImporter({ subscribed: false });
  const roomy = await preview(pipesFile(6, "Early"));
  expect(roomy.overLimit).toEqual([]);
  await load(pipesFile(10));
  await expect(commit(roomy)).rejects.toMatchObject({ reason: "limit" });
  expect((await preview(bowls(1))).overLimit).toEqual([{ table: "pipes", held: 10 }]);
  expect((await preview(pipesFile(10))).overLimit).toEqual([]);
  expect(await rows("pipes")).toHaveLength(10);
});

test("one preview imported twice at once adds its rows once", async () => {
  const { preview, commit, rows } = await newImporter();
  const shown = await preview(bowls(2));
  await Promise.all([commit(shown), commit(shown)]);
  expect(await rows("sessions")).toHaveLength(2);
});

test("an import that fails at its last step, or is cancelled, leaves nothing", async () => {
  const { preview, commit, world } = await newImporter();
  const shown = await preview(bowls(2));
  const before = dumpTables(world.sqlite);
  await expect(commit(shown, { signal: AbortSignal.abort() })).rejects.toThrow("Cancelled");
  world.sqlite.exec("create trigger full before insert on sessions begin select raise(fail, 'full'); end");
  await expect(commit(shown)).rejects.toThrow();
  expect(dumpTables(world.sqlite)).toEqual(before);
});

test("an export replaces earlier ones, and no other file", async () => {
  const { exported, world } = await newImporter();
  world.disk.set("exports/backup.zip", new Uint8Array());
  await exported("pipes");
  expect(await exported("sessions")).toBe(
    "\ufeffStart,Minutes,Pipe,Pipe maker,Tobacco,Tobacco manufacturer,Amount (g),Puffs,Rating,Notes\r\n",
  );
  expect([...world.disk.keys()]).toEqual(["exports/backup.zip", "exports/briarwise-sessions-2027-03-01.csv"]);
});
