import fc from "fast-check";
import { sessions } from "../../src/database/tables";
import { MAX } from "../../src/rules/limits";
import { FILTERS } from "../../src/rules/pipe-kinds";
import { MINUTE } from "../../src/rules/time";
import { addCard } from "../../src/services/cards";
import { addPipe } from "../../src/services/pipes";
import { readAllCards, readAllPipes, readSessionFacts } from "../../src/services/spreadsheets/records";
import { TABLES } from "../../src/spreadsheets/fields";
import { paceFor } from "../../src/pace";
import { START } from "../support/phone";
import { newImporter } from "./importer";

const piece = fc.oneof(
  fc.constantFrom(
    ..."'=+-@\",;\t\r\n \u00a0\\".split(""),
    "\r\n",
    "Total",
    "Name",
    "g",
    "1,250",
    "sep=;",
    "---",
  ),
  fc.fullUnicode().filter((letter) => letter !== "\0"),
);
const text = fc.array(piece, { maxLength: 6 }).map((pieces) => pieces.join("").trim());
const name = fc.oneof(fc.constantFrom("Barn", "BARN"), text.filter(Boolean));
const upTo = (max: number, min = 0) => fc.bigInt(BigInt(min), BigInt(max)).map(Number);
const decimal = (max: number) =>
  fc.constantFrom(1, 1e3, 1e7).chain((scale) => upTo(max * scale).map((n) => n / scale));
const weight = (max: number) =>
  fc.oneof(
    upTo(max, 1),
    upTo(99_999, 1).map((milligrams) => milligrams * 1000),
  );
const level = upTo(5, 1);
const length = fc.option(decimal(MAX.millimetres));

const pipe = fc.record({
  name,
  maker: fc.option(name),
  shape: fc.option(name),
  material: text,
  lengthMm: length,
  weightG: fc.option(decimal(MAX.pipeGrams)),
  bowlDepthMm: length,
  chamberMm: length,
  filter: fc.constantFrom(...FILTERS),
  restHours: decimal(MAX.restHours),
  bowlSize: fc.option(weight(MAX.bowlSize)),
  inRotation: fc.boolean(),
  notes: text,
});
const card = fc.record({
  name,
  manufacturer: fc.option(name),
  cut: text,
  strength: level,
  moisture: level,
  stock: weight(MAX.stock),
  inPackages: fc.boolean(),
  packageSize: fc.option(weight(MAX.stock)),
  lowThreshold: upTo(MAX.stock),
  notes: text,
});
const session = fc.record({
  pipe: fc.nat(4),
  card: fc.nat(4),
  startedAt: upTo(START),
  duration: upTo(MAX.sessionMinutes * MINUTE),
  utcOffset: upTo(840, -720),
  amount: weight(MAX.sessionAmount),
  puffs: upTo(MAX.puffs),
  rating: fc.option(level),
  notes: text,
});
const content = fc.record({
  pipes: fc.uniqueArray(pipe, { maxLength: 4, selector: (each) => `${each.name} ${each.maker}` }),
  cards: fc.uniqueArray(card, { maxLength: 4, selector: (each) => `${each.name} ${each.manufacturer}` }),
  smoked: fc.array(session, { maxLength: 5 }),
});

const fill = async (collection, { pipes, cards, smoked }) => {
  const pipeIds = await Promise.all(pipes.map((each) => addPipe(collection, { ...each, photos: [] })));
  const cardIds = await Promise.all(
    cards.map(({ stock, inPackages, ...each }) => {
      const stockMode = inPackages && each.packageSize ? "package" : "weight";
      return addCard(collection, { ...each, stockMode, catalogId: null, quantity: { weight: stock } });
    }),
  );
  for (const [index, each] of smoked.entries()) {
    const links = { id: `s${index}`, pipeId: pipeIds[each.pipe], cardId: cardIds[each.card] };
    const row = { ...each, ...links, endedAt: each.startedAt + each.duration, notesKey: "" };
    await collection.database.write((db) => db.insert(sessions).values(row));
  }
};

const valuesIn = ({ database }) =>
  database.read(async (db) =>
    [
      ...(await readAllPipes(db)),
      ...(await readAllCards(db)),
      ...(await readSessionFacts(db, paceFor())),
    ].map((record) => ({ ...record, id: null, seq: null })),
  );

test("an export imports back to the same values on any phone, and adds nothing where it came from", async () => {
  const roundTrip = fc.asyncProperty(content, fc.constantFrom(".", ","), async (records, mark) => {
    const [source, target] = [await newImporter(), await newImporter()];
    Object.assign(target.device.locale, { decimalMark: mark });
    target.world.zone = "Asia/Kathmandu";
    await fill(source.collection, records);
    for (const table of TABLES) {
      const file = await source.exported(table);
      await target.load(file);
      expect(await source.load(file)).toEqual({ table, pipes: 0, tobacco: 0, sessions: 0, filled: 0 });
    }
    expect(await valuesIn(target.collection)).toEqual(await valuesIn(source.collection));
    for (const { world } of [source, target]) world.sqlite.close();
  });
  await fc.assert(roundTrip, { seed: 7, numRuns: 40 });
});

test("text that a spreadsheet would run is exported behind an apostrophe", async () => {
  const { load, rows, collection } = await newImporter();
  await load(`Pipe,Notes\n=A1,+1\n'Tis,'@home\n-,''=kept\nTab,"'\tindented"`);
  expect((await collection.database.read(readAllPipes)).map((each) => each.notes)).toEqual([
    "+1",
    "@home",
    "'=kept",
    "\tindented",
  ]);
  expect((await rows("pipes")).flatMap((row) => [row.Name, row.Notes]).join(" ")).toBe(
    "'=A1 '+1 'Tis '@home '- ''=kept Tab '\tindented",
  );
});
