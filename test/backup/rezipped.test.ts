import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { strFromU8, strToU8, unzipSync, zipSync } from "fflate";
import { newCollection } from "../support/phone";
import { contentOf, restore } from "./support";

const FOLDER = path.join(__dirname, "../fixtures/rezipped");
const fixture = (name: string) => readFileSync(path.join(FOLDER, name));

const original = fixture("original.zip");
const files = unzipSync(original);
const zipOf = (entries: [string, Uint8Array][]) => zipSync(Object.fromEntries(entries));
const renamed = (rename: (name: string) => string) =>
  Object.entries(files).map(([name, bytes]): [string, Uint8Array] => [rename(name), bytes]);

const VARIANTS: Record<string, Uint8Array> = {
  "in another order": zipOf(Object.entries(files).reverse()),
  "with backslashes": zipOf(renamed((name) => `backup\\${name.replaceAll("/", "\\")}`)),
  "with paths from ./": zipOf(renamed((name) => `./${name}`)),
  "with a Mac's hidden files": zipOf([
    ...renamed((name) => `__MACOSX/Mes pipes é/${name.replace(/[^/]+$/, "._$&")}`),
    ...renamed((name) => `Mes pipes é/${name}`),
    ["Mes pipes é/photos/.DS_Store", new Uint8Array(8)],
  ]),
  "after an editor added a byte order mark": zipSync({
    ...files,
    "manifest.json": strToU8(`\ufeff${strFromU8(files["manifest.json"])}`),
  }),
  "with padding at its end": Buffer.concat([original, new Uint8Array(10_000)]),
  ...Object.fromEntries(
    readdirSync(FOLDER)
      .filter((name) => name.startsWith("by-"))
      .map((name) => [name, fixture(name)]),
  ),
};

test.each(Object.keys(VARIANTS))("a backup zipped again restores: %s", async (variant) => {
  const [phone, other] = [await newCollection(), await newCollection()];
  await restore(phone, original);
  expect(await restore(other, VARIANTS[variant])).toMatchObject({ counts: { photos: 1 }, lostPhotos: 0 });
  expect(contentOf(other)).toEqual(contentOf(phone));
});
