import { insertMany } from "../../src/database/insert-many";
import type { Card, Pipe, Session, StockEntry } from "../../src/database/records";
import { cards, pipePhotos, pipes, sessions, stockEntries } from "../../src/database/tables";
import { t } from "../../src/locales";
import { DEFAULT_LOW_THRESHOLD, MAX } from "../../src/rules/limits";
import { SHAPES } from "../../src/rules/pipe-kinds";
import { fold, nameOrderKey } from "../../src/rules/search";
import { DAY, HOUR, MINUTE } from "../../src/rules/time";
import { GRAM } from "../../src/rules/weight";
import { searchCatalog } from "../../src/services/catalog";
import type { Collection } from "../../src/services/collection";
import { takeSeq } from "../../src/services/ledger";

export type Size = {
  pipes: number;
  cards: number;
  sessions: number;
  days: number;
  /** The share of sessions that are on the first pipe and the first card. */
  devotion?: number;
  photosPerPipe?: number;
  longNotes?: boolean;
};

const large = { pipes: 600, cards: 1500, sessions: 30_000, days: 3650 };

export const SIZES = {
  small: { pipes: 10, cards: 10, sessions: 200, days: 100 },
  usual: { pipes: 60, cards: 150, sessions: 3000, days: 1095 },
  large,
} satisfies Record<string, Size>;

export const ODD_SIZES = {
  devoted: { ...large, devotion: 2 / 3 },
  photos: { ...large, photosPerPipe: MAX.photos },
  longNotes: { ...SIZES.usual, longNotes: true },
} satisfies Record<string, Size>;

const MAKERS = ["Peterson", "Savinelli", "Stanwell", "Vauen", "Chacom", "Dunhill", "Castello", "Nørding"];
const NOTES = [
  "Slow and cool on the porch.",
  "Two relights.",
  "Sweeter after a year in the jar.",
  "With a café crème.",
];
const TIN = 50 * GRAM;

const seeded = (seed: number) => (): number => (seed = (seed * 48_271) % 2_147_483_647) / 2_147_483_647;

/** Fills an empty collection with a seeded history of the given size. Photos get their rows, but no files. */
export const generateCollection = async ({ database, device }: Collection, size: Size): Promise<void> => {
  const random = seeded(20_270_301);
  const any = <Item>(items: readonly Item[]): Item => items[Math.floor(random() * items.length)] as Item;
  const notes = NOTES.map((note) => (size.longNotes ? note.padEnd(MAX.notes, ` ${note}`).trim() : note)).map(
    (text) => ({ notes: text, notesKey: fold(text) }),
  );
  const end = device.clock.now() - 2 * HOUR;
  const createdAt = end - size.days * DAY;
  const record = (name: string) => ({
    id: device.newId(),
    name,
    nameKey: nameOrderKey(name),
    nameOnly: false,
    createdAt,
    notes: any(notes).notes,
  });

  const rack = Array.from({ length: size.pipes }, (_, index): Pipe => {
    const shape = t(`pipes.shapes.${any(SHAPES)}`);
    const dimensions = { lengthMm: 140, weightG: 45, bowlDepthMm: 38, chamberMm: 20, bowlSize: null };
    const rest = { restHours: 24, inRotation: true, dryingUntil: null, updatedAt: createdAt };
    return {
      ...record(index === 0 ? "Favourite" : `${shape} ${index + 1}`),
      ...dimensions,
      ...rest,
      shape,
      maker: any(MAKERS),
      material: "Briar",
      filter: "none",
    };
  });
  const catalog = searchCatalog({ query: "" });
  const cellar = Array.from({ length: size.cards }, (_, index): Card => {
    const { blend, manufacturer, cut, strength, moisture } = any(catalog);
    const stock = { packageSize: TIN, stock: TIN, lowThreshold: DEFAULT_LOW_THRESHOLD };
    return {
      ...record(index === 0 ? "First Favourite" : `${blend} ${index + 1}`),
      ...stock,
      catalogId: null,
      manufacturer,
      cut,
      strength,
      moisture,
      stockMode: index % 4 === 3 ? "package" : "weight",
    };
  });

  let seq = 0;
  const tin = (card: Card, kind: StockEntry["kind"], at: number): StockEntry => ({
    seq: ++seq,
    cardId: card.id,
    kind,
    amount: TIN,
    packages: 1,
    at,
  });
  const entries = cellar.map((card) => tin(card, "opening", createdAt));
  const history = Array.from({ length: size.sessions }, (_, index): Session => {
    const devoted = random() < (size.devotion ?? 0);
    const card = any(devoted ? cellar.slice(0, 1) : cellar);
    const pipe = any(devoted ? rack.slice(0, 1) : rack);
    const startedAt = Math.round(createdAt + ((index + 1) / size.sessions) * (end - createdAt));
    const amount = Math.round(20 + random() * 20) * (GRAM / 10);
    if (card.stock < amount) {
      entries.push(tin(card, "add", startedAt - MINUTE));
      card.stock += TIN;
    }
    card.stock -= amount;
    const times = { startedAt, endedAt: startedAt + 45 * MINUTE, utcOffset: device.clock.zone(startedAt) };
    const remarks = {
      rating: any([null, null, 3, 4, 5]),
      puffs: 0,
      ...(random() < 0.3 ? any(notes) : { notes: "", notesKey: "" }),
    };
    return {
      ...times,
      ...remarks,
      seq: ++seq,
      id: device.newId(),
      pipeId: pipe.id,
      cardId: card.id,
      amount,
      countedIn: null,
    };
  });
  const photos = rack.flatMap(({ id: pipeId }) =>
    Array.from({ length: size.photosPerPipe ?? 0 }, (_, position) => ({
      id: device.newId(),
      pipeId,
      position,
      fileName: `${device.newId()}.jpg`,
    })),
  );

  await database.write(async (db) => {
    await takeSeq(db, seq);
    await insertMany(db, pipes, rack);
    await insertMany(db, pipePhotos, photos);
    await insertMany(db, cards, cellar);
    await insertMany(db, stockEntries, entries);
    await insertMany(db, sessions, history);
  });
};
