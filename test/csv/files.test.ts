import { zipSync } from "fflate";
import { pickSheet, previewImport } from "../../src/services/spreadsheets/preview";
import { retarget } from "../../src/spreadsheets/headers";
import { layoutAs } from "../../src/spreadsheets/table";
import { imported, newImporter, objections } from "./importer";

const CLEAN = "Blend,Brand,Weight (g)\nQuayside,Harrow,93.5\nAlmanac,Tolley,250\n";

test.each([
  ["semicolons and decimal commas", "Blend;Brand;Weight (g)\nQuayside;Harrow;93,5\nAlmanac;Tolley;250"],
  ["a sep= line", "\ufeffsep=|\nBlend|Brand|Weight (g)\nQuayside|Harrow|93.5\nAlmanac|Tolley|250"],
  [
    "titles full of separators",
    "Tobacco\na;b;c;d;e,f,g,h\nDate\t2026\n\nBlend\tBrand\tGrams\nQuayside\tHarrow\t93.5\nAlmanac\tTolley\t250",
  ],
  [
    "empty rows and columns",
    ",,,,,\n,Blend,,Brand,Weight (g),\n  \n,Quayside,,Harrow,93.5,\n,,,,,\n,Almanac,,Tolley,250,",
  ],
  ["mixed line ends", 'Blend,Brand,Weight (g)\r\nQuayside,Harrow,"93.5"\rAlmanac,Tolley,250\n'],
  [
    "spaces around quotes",
    'BLEND\u00a0, brand , weight_g\n"Quayside" , "Harrow", "93,5"\nAlmanac, Tolley, 250\u00a0g',
  ],
  [
    "a repeated header",
    "Blend,Brand,Weight in grams\nQuayside,Harrow,93.5\nBLEND,Brand,Weight in grams\nAlmanac,Tolley,250",
  ],
  ["a total", `${CLEAN}---,,\nTotal (2 blends):,,343.5`],
  ["a row of units", "Blend,Brand,Weight\n,-,(g)\nQuayside,Harrow,93.5\nAlmanac,Tolley,250"],
  ["a column of units", "Blend,Brand,Qty,Unit\nQuayside,Harrow,93.5,g\nAlmanac,Tolley,0.25,KG"],
  ["surplus separators", "Blend,Brand,Stock [g]\nQuayside,Harrow,93.5,,\nAlmanac,Tolley,250"],
  ["another order", "Qty,Blender,Name\n93.5g,Harrow,Quayside\n0.25 kg,Tolley,Almanac"],
])("a file with %s reads as a clean one", async (_, file) => {
  expect(await imported(file)).toEqual(await imported(CLEAN));
});

test("lines that are no records are listed", async () => {
  const { passed } = await (await newImporter()).pick(`My cellar\n${CLEAN}Total,,343.5`);
  expect(passed).toEqual([
    { line: 1, text: "Above the header: “My cellar”" },
    { line: 5, text: "A total: “Total, 343.5”" },
  ]);
});

test("short rows, unnamed columns and names that sound like totals lose nothing", async () => {
  expect(await imported("Blend,Stock (g),\nTotal\u00a0Eclipse,50\nAlmanac,20,gift\0")).toMatchObject([
    { Name: "Total Eclipse", "Stock (g)": "50" },
    { Name: "Almanac", Notes: "Column 3: gift" },
  ]);
});

test("a bad row gives its line in the file, its cell and the cause", async () => {
  const filler = "Filler,5,\r\n".repeat(450);
  const file = `Title\n\nBlend,Stock (g),Notes\nA,1,"one\r\ntwo\nthree"\n\nB,lots,\n${filler}C,2,"open\nD,3,"shut"\nE,93,5,\nF,1,a,b\nG;1;x\n,4,`;
  expect(await objections(file)).toEqual([
    "Line 8: Stock (g) “lots” is not a weight, such as 50 g or 1.75 oz.",
    'Line 459: The cell “"open” opens a quote that is not closed at its end.',
    expect.stringMatching(/^Line 461: “E, 93, 5” has more cells/),
    expect.stringMatching(/^Line 462: “F, 1, a, b” has more cells/),
    "Line 463: “G;1;x” is not divided into columns as the header is.",
    "Line 464: The cell under “Blend” is empty, and a row needs its name.",
  ]);
});

test.each([
  ["Latin-1", Buffer.from("Blend,Notes\nAlmanac,Für später", "latin1")],
  ["UTF-16", Buffer.from(`\ufeff${CLEAN}`, "utf16le")],
  ["UTF-16 without a mark", Buffer.from(CLEAN, "utf16le")],
  ["a workbook", zipSync({ "xl/workbook.xml": Buffer.from(CLEAN) })],
])("%s gets advice on how to save it", async (_, file) => {
  await expect(imported(file)).rejects.toThrow("save it as “CSV UTF-8”");
});

test("an empty file says so", async () => {
  await expect(imported("\ufeff\n \n")).rejects.toThrow("That file is empty");
});

test("a file over 20 MB is closed without being read", async () => {
  const { collection, device } = await newImporter();
  const file = {
    name: "big.csv",
    size: 20 * 2 ** 20 + 1,
    read: jest.fn(),
    close: jest.fn(async () => undefined),
  };
  device.documents.pick = async () => file;
  await expect(pickSheet(collection)).rejects.toThrow("over 20 MB");
  expect(file.read).not.toHaveBeenCalled();
  expect(file.close).toHaveBeenCalled();
});

test.each([
  "Name,Brand,Weight (g)\nA,B,50",
  "Date,Blend,Amount (g)\n2026-01-20,A,50",
  "Tobacco\nSorte;Menge\nA;50",
])("%j asks which table it is", async (file) => {
  await expect(imported(file)).rejects.toThrow("which table");
});

test("Maker and Manufacturer tell pipes from tobacco where no other header does", async () => {
  const { load } = await newImporter();
  expect(await load("Name,Maker\nA,B")).toMatchObject({ pipes: 1 });
  expect(await load("Name,Manufacturer\nA,B")).toMatchObject({ tobacco: 1 });
});

test("the user can send each column somewhere else", async () => {
  const { collection, pick, commit, rows } = await newImporter();
  const sheet = await pick("Keller\nSorte;Menge (g);Preis;Ort\nAlmanac;50,5;12;Regal");
  const layout = layoutAs(sheet, "tobacco");
  expect((await previewImport(collection, sheet, layout)).undecided).toBe(true);

  const targets = retarget(["extra", "stock", "omitted", "name"], 0, "name");
  await commit(await previewImport(collection, sheet, { ...layout, targets }));
  expect(await rows("tobacco")).toMatchObject([
    { Name: "Almanac", "Stock (g)": "50.5", Notes: "Ort: Regal" },
  ]);
});
