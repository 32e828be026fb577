import { strToU8, unzipSync, zipSync } from "fflate";
import { hasProblem } from "../../src/services/backup/problem";
import { checkBackup } from "../../src/services/restore/check";
import { BACKUP_MAX } from "../../src/validation/backup";
import { readerOf } from "../support/memory-files";
import {
  backupOf,
  contentOf,
  filledPhone,
  repacked,
  restore,
  storageOf,
  withJsonChanged,
  type Phone,
} from "./support";

let phone: Phone;
let good: Uint8Array;
let photo: string;

beforeEach(async () => {
  phone = await filledPhone();
  good = await backupOf(phone);
  photo = Object.keys(unzipSync(good)).find((path) => path.startsWith("photos/"))!;
});

const withFile = (path: string, content: string | Uint8Array) =>
  repacked(good, (files) => (files[path] = typeof content === "string" ? strToU8(content) : content));
const without = (path: string) => repacked(good, (files) => delete files[path]);
const withManifest = (change) => withJsonChanged(good, "manifest.json", change);
const withRecords = (kind: string, change) => withJsonChanged(good, `records/${kind}-0001.json`, change);

const CENTRAL_FIELDS = { flags: [8, 2], method: [10, 2], size: [24, 4] };

/** Rewrites what the central directory declares of one file. */
const declaring = (zip: Uint8Array, path: string, field: keyof typeof CENTRAL_FIELDS, value: number) => {
  const bytes = Buffer.from(zip);
  const [offset, width] = CENTRAL_FIELDS[field];
  bytes.writeUIntLE(value, bytes.lastIndexOf(path) - 46 + offset, width);
  return bytes;
};

const flipped = (at: number) => good.map((byte, index) => (index === at ? ~byte : byte));

const CASES: [string, string, () => Uint8Array][] = [
  ["an empty file", "notZip", () => new Uint8Array()],
  ["a spreadsheet", "notZip", () => strToU8("name,maker\nLegend,Missouri Meerschaum\n")],
  ["an empty zip", "foreign", () => zipSync({})],
  ["another app's zip", "foreign", () => zipSync({ "data.json": strToU8("{}") })],
  ["another app's manifest", "foreign", () => withFile("manifest.json", '{"version":3}')],
  ["two backups in one zip", "several", () => zipSync({ old: unzipSync(good), new: unzipSync(good) })],
  ["a newer format", "newer", () => withFile("manifest.json", '{"format":"briarwise-backup","version":2}')],
  ["a changed byte in a photo", "damaged", () => flipped(Buffer.from(good).indexOf("right at 320"))],
  ["two files at one path", "damaged", () => withFile("./settings.json", "{}")],
  ["a password", "encrypted", () => declaring(good, "manifest.json", "flags", 1)],
  ["bzip2", "compression", () => declaring(good, photo, "method", 12)],
  ...["../a.jpg", "photos/../../a.jpg", "photos\\..\\..\\a.jpg", "/a.jpg", "C:\\a.jpg"].map(
    (path): [string, string, () => Uint8Array] => [
      `the path ${path}`,
      "unsafePath",
      () => withFile(path, ""),
    ],
  ),
  ["a photo id that is a path", "invalid", () => withRecords("photos", ([first]) => (first.id = "../a"))],
  ["a missing photo", "incomplete", () => without(photo)],
  ["a missing part", "incomplete", () => without("records/sessions-0001.json")],
  ["missing settings", "incomplete", () => without("settings.json")],
  ["fewer records than declared", "incomplete", () => withRecords("sessions", (all) => all.pop())],
  ["more records than declared", "invalid", () => withManifest(({ counts }) => (counts.sessions = 0))],
  ["a part that is not JSON", "invalid", () => withFile("records/pipes-0001.json", "[{")],
  ["a negative amount", "invalid", () => withRecords("sessions", ([first]) => (first.amount = -1))],
  ["an end before the start", "invalid", () => withRecords("sessions", ([first]) => (first.endedAt = 0))],
  ["packages without a size", "invalid", () => withRecords("cards", ([first]) => (first.packageSize = null))],
  ["a date beyond the calendar", "invalid", () => withManifest((manifest) => (manifest.createdAt = 1e17))],
  [
    "a session of an unknown pipe",
    "brokenLink",
    () => withRecords("sessions", ([first]) => (first.pipeId = "x")),
  ],
  [
    "a session of an unknown card",
    "brokenLink",
    () => withRecords("sessions", ([first]) => (first.cardId = "x")),
  ],
  [
    "a photo of an unknown pipe",
    "brokenLink",
    () => withRecords("photos", ([first]) => (first.pipeId = "x")),
  ],
  [
    "an estimate of an unknown card",
    "brokenLink",
    () => withRecords("estimates", ([first]) => (first.cardId = "x")),
  ],
  [
    "a card without opening stock",
    "brokenLink",
    () => withRecords("entries", ([first]) => (first.kind = "add")),
  ],
  ["a repeated id", "duplicate", () => withRecords("sessions", ([a, b]) => (b.id = a.id))],
  [
    "two photos in one position",
    "duplicate",
    () => withRecords("photos", ([a, b]) => (b.position = a.position)),
  ],
  [
    "a session in a stock entry's place",
    "duplicate",
    () => withRecords("sessions", ([first]) => (first.seq = 1)),
  ],
  [
    "too many records",
    "tooLarge",
    () => withManifest(({ counts }) => (counts.sessions = BACKUP_MAX.records)),
  ],
  [
    "too many bytes declared",
    "tooLarge",
    () => declaring(withFile("film.mov", ""), "film.mov", "size", BACKUP_MAX.bytes),
  ],
  ["too large a photo", "tooLarge", () => declaring(good, photo, "size", BACKUP_MAX.photoBytes + 1)],
  [
    "too large a part",
    "tooLarge",
    () => withFile("records/pipes-0001.json", new Uint8Array(BACKUP_MAX.jsonBytes + 1)),
  ],
  [
    "more bytes than declared",
    "overflows",
    () => declaring(withFile(photo, new Uint8Array(BACKUP_MAX.photoBytes + 1)), photo, "size", 50_000),
  ],
];

test.each(CASES)("%s is refused as %s before any question, and nothing changes", async (_, problem, make) => {
  const before = storageOf(phone);
  const confirm = jest.fn();
  await expect(restore(phone, make(), { confirm })).rejects.toMatchObject({ problem });
  expect(confirm).not.toHaveBeenCalled();
  expect(storageOf(phone)).toEqual(before);
});

test("a bad value is named with its place", async () => {
  const backup = withRecords("sessions", (all) => (all[1].rating = 6));
  await expect(restore(phone, backup)).rejects.toMatchObject({
    detail: "records/sessions-0001.json #2 rating",
  });
});

test("a file past the limit is refused by its size alone", async () => {
  const huge = { ...readerOf(good), size: 2 * BACKUP_MAX.bytes };
  await expect(checkBackup(phone.collection, huge, {})).rejects.toMatchObject({ problem: "tooLarge" });
});

test("a file cut off anywhere is called cut off", async () => {
  for (let length = good.length - 1; length >= 4; length -= 7)
    await expect(restore(phone, good.subarray(0, length))).rejects.toMatchObject({ problem: "cutOff" });
});

test("a changed byte is either refused with a cause or of no consequence", async () => {
  const before = contentOf(phone);
  for (let at = 0; at < good.length; at += 13) {
    const outcome = await restore(phone, flipped(at)).catch((error) => error);
    if (hasProblem(outcome)) continue;
    expect(outcome).toHaveProperty("counts");
    expect(contentOf(phone)).toEqual(before);
  }
});
