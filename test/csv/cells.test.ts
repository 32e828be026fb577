import { imported, objections } from "./importer";

const column = (header: string, cells: string[], separator = ",") =>
  [`Blend${separator}${header}`, ...cells.map((cell, index) => `B${index}${separator}"${cell}"`)].join("\n");
const stocks = async (file: string, ...answers: string[]) =>
  (await imported(file, ...answers)).map((card) => Number(card["Stock (g)"]));

test.each([
  ["50g", 50],
  ["50 Grams", 50],
  ["2 OZ.", 56.699],
  ["1 1/2 oz", 42.52425],
  ["1½ ounces", 42.52425],
  ["1-1/2 oz", 42.52425],
  ["¼ lb", 113.398],
  ["1 lb 4 oz", 566.99],
  [".5 kg", 500],
  ["0,125 kg", 125],
  ["1.234,5 g", 1234.5],
  ["1,234.5 g", 1234.5],
  ["1\u202f234,5 g", 1234.5],
  ["1'250 g", 1250],
  ["5.0E+01 g", 50],
  ["５０ g", 50],
  ["0.000001 g", 0.000001],
  ["-", 0],
])("%s is %d g", async (cell, grams) => {
  expect(await stocks(column("Stock", [cell]))).toEqual([grams]);
});

test.each([
  "about 50",
  "50-100",
  "50/100",
  "1/0",
  "50 mm",
  "2 tins",
  "50g 1.76oz",
  "5 0",
  "1.2.3",
  "n/a",
  "#REF!",
  "-5",
  "2000 kg",
  "1e999",
  "1:30",
])("%s is a bad weight", async (cell) => {
  expect(await objections(column("Stock (g)", [cell]))).toEqual([
    expect.stringContaining(`Line 2: Stock (g) “${cell}”`),
  ]);
});

test("a cell's unit overrules its header's", async () => {
  expect(await stocks(column("Weight (oz)", ["2", "50 g"]))).toEqual([56.699, 50]);
});

test("weights with no unit get one question", async () => {
  const file = column("Weight", ["2", "4", "50 g"]);
  expect(await objections(file)).toEqual([expect.stringContaining("Which unit")]);
  expect(await stocks(file, "oz")).toEqual([56.699, 113.398, 50]);
});

test("what could be a thousands mark is read by its column", async () => {
  expect(await stocks(column("Grams", ["1.250", "93,5"]))).toEqual([1250, 93.5]);
  expect(await stocks(column("Grams", ["1,250", "93,5"]))).toEqual([1.25, 93.5]);
  expect(await stocks(column("Grams", ["1,250", "93.5"], ";"))).toEqual([1250, 93.5]);
});

test("where no number shows the mark, the phone's holds unless the file speaks against it", async () => {
  expect(await stocks(column("Grams", ["1,250"]))).toEqual([1250]);
  for (const file of [column("Grams", ["1.250"], ";"), column("Grams", ["1.250", "2.5", "2,5"])]) {
    expect(await objections(file)).toEqual([expect.stringContaining("Which decimal mark")]);
    expect((await stocks(file, "Comma (1,5)"))[0]).toBe(1250);
  }
});

test("stock is the weight where a row has one, else tins × size", async () => {
  expect(await stocks("Blend,Qty,Size,Total (g)\nA,2 tins,50 g,80\nB,1.5,2 oz,\nC,0,,")).toEqual([
    80, 85.0485, 0,
  ]);
});

test("tins that disagree keep the first value, and the others in the notes", async () => {
  const file =
    "Blend,Container,Size (g),Strength,Notes\nA,tin,50,,On top\na,tin,50,Full,On\u00a0top\nA,tin,100,Mild,Below";
  expect(await imported(file)).toMatchObject([
    {
      "Stock (g)": "200",
      "Stock mode": "weight",
      Strength: "5",
      Notes: "On top\nContainer: tin\nBelow\nStrength: Mild",
    },
  ]);
});

test("strength is a number or a word", async () => {
  const cells = ["mild", "Mild-Medium", "MEDIUM", "Medium to full", "Strong", "2.0", "4/5", ""];
  expect((await imported(column("Strength", cells))).map((card) => card.Strength).join("")).toBe("12345243");
  expect(await objections(column("Strength", ["6", "2.5", "fierce"]))).toHaveLength(3);
});

test("pipes take lengths, rests, filters and flags as people write them", async () => {
  const file = `Pipe;Length;Filter;Rest;In rotation;Bowl size\nA;5 1/2";9 MM;2 days;x;2,5 g\nB;14,2 cm;6mm balsa;36h;NO;Large\nC;;yes;;;`;
  expect(await imported(file)).toMatchObject([
    {
      "Length (mm)": "139.7",
      Filter: "9mm",
      "Rest hours": "48",
      "In rotation": "true",
      "Bowl size (g)": "2.5",
      Notes: "",
    },
    {
      "Length (mm)": "142",
      Filter: "6mm",
      "Rest hours": "36",
      "In rotation": "false",
      Notes: "Filter: 6mm balsa\nBowl size: Large",
    },
    { "Length (mm)": "", Filter: "other", "Rest hours": "24", "In rotation": "true" },
  ]);
});

test("a row over the forms' limits is bad, with every cause", async () => {
  const file = `Pipe,Length (mm),Rest hours,In rotation,Notes\n${"n".repeat(61)},3001,2001,maybe,${"x".repeat(10_001)}`;
  expect(await objections(file)).toEqual([
    expect.stringMatching(
      /60 characters.*0 to 3000 mm.*0 to 2000 hours.*neither yes nor no.*10000 characters/,
    ),
  ]);
  expect(await objections("Blend,Tins,Size (kg)\nA,2000,1")).toEqual([
    expect.stringContaining("takes the stock over"),
  ]);
  expect(await objections("Blend,Container,Quantity\nA,bag,600 kg\nA,bag,600 kg")).toEqual([
    expect.stringMatching(/^Line 3/),
  ]);
});
