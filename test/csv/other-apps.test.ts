import { readFileSync } from "node:fs";
import Papa from "papaparse";
import { imported, newImporter, objections } from "./importer";

const sample = (name: string) => readFileSync(`${__dirname}/samples/${name}.csv`, "utf8");

test("Tobacco Cellar's tins merge into one card a blend, without the finished ones", async () => {
  const cards = await imported(sample("cellar-tins"));
  expect(cards.map((card) => [card.Name, card.Manufacturer, card["Stock (g)"]])).toEqual([
    ["Quayside", "Harrow & Sons", "326.01925"],
    ["Almanac", "Tolley", "1250"],
    ["Wish List", "Tolley", "0"],
  ]);
  expect(
    cards[0].Notes.match(/After rain|Manufacture Date: Jun 2, 2019|Open Date: Aug 8, 2025/g),
  ).toHaveLength(3);
});

test("Tobacco Cellar's blends get one question for the size of a tin", async () => {
  expect(await objections(sample("cellar-blends"))).toEqual([
    expect.stringContaining("What size is one tin?"),
  ]);
  expect(await imported(sample("cellar-blends"), "2 oz")).toMatchObject([
    { "Stock (g)": "226.796", "Stock mode": "package", "Package size (g)": "56.699" },
    { "Stock (g)": "0", "Stock mode": "weight" },
  ]);
});

test("PipeKeeper's tobacco takes its stock from the overall total", async () => {
  expect(await imported(sample("keeper-tobacco"))).toMatchObject([
    {
      Strength: "4",
      "Stock (g)": "375.630875",
      Notes: expect.stringMatching(/^Sweet, slow\n.*Total Tins: 3/s),
    },
    { Strength: "1", "Stock (g)": "42.52425", "Package size (g)": "" },
  ]);
});

test("PipeKeeper's pipes keep their other columns in the notes", async () => {
  expect(await imported(sample("keeper-pipes"))).toMatchObject([
    {
      Name: "Harbour 12",
      "Chamber diameter (mm)": "20.5",
      Notes: expect.stringMatching(/^New stem\nSits well\nCountry: England\nFinish: Sandblast/),
    },
    { Name: "Barn", Material: "Corn Cob", "Weight (g)": "19", Notes: "" },
  ]);
});

describe.each(["cellar-tins", "keeper-tobacco", "keeper-pipes"])("%s", (name) => {
  const grid = Papa.parse<string[]>(sample(name), { skipEmptyLines: true }).data;

  test.each([
    [";", "\r\n"],
    ["\t", "\r"],
  ])("reads the same with %j, %j and a title", async (delimiter, newline) => {
    const saved = Papa.unparse([["My list, autumn; new"], [""], ...grid], { delimiter, newline });
    expect(await imported(saved)).toEqual(await imported(sample(name)));
  });

  test("adds nothing the second time", async () => {
    const { load } = await newImporter();
    await load(sample(name));
    expect(await load(sample(name))).toMatchObject({ pipes: 0, tobacco: 0, filled: 0 });
  });
});
