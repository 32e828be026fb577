import { imported, newImporter, objections } from "./importer";

const on = (...dates: string[]) =>
  ["Date,Pipe,Tobacco,Bowls", ...dates.map((date) => `"${date}",Barn,Almanac,1`)].join("\n");
const starts = async (file: string, ...answers: string[]) =>
  (await imported(file, ...answers)).map((row) => row.Start);

test.each([
  "2026-11-24",
  "2026/11/24",
  "20261124",
  "24/11/2026",
  "11/24/26",
  "24.11.2026",
  "24-11-26",
  "24 Nov 2026",
  "24-NOV-26",
  "Nov. 24, 2026",
  "Tuesday, November 24th, 2026",
  "Tue 24th of November 2026",
  "46350",
])("%s is 24 November 2026", async (date) => {
  expect(await starts(on(date))).toEqual(["2026-11-24T00:00:00+00:00"]);
});

test.each([
  ["2026-11-24 19:30", "2026-11-24T19:30:00+00:00"],
  ["11/24/2026, 7:30:15\u202fPM", "2026-11-24T19:30:15+00:00"],
  ["Sept 3, 2026 at 12 a.m.", "2026-09-03T00:00:00+00:00"],
  ["1 August 2026 12:05 pm", "2026-08-01T12:05:00+00:00"],
  ["24.11.2026 19.30", "2026-11-24T19:30:00+00:00"],
  ["2026-11-24T19:30:00.250Z", "2026-11-24T19:30:00.250+00:00"],
  ["Tue, 24 Nov 2026 19:30:00 -0330", "2026-11-24T19:30:00-03:30"],
  ["46350.8125", "2026-11-24T19:30:00+00:00"],
])("%s starts at %s", async (date, start) => {
  expect(await starts(on(date))).toEqual([start]);
});

test.each([
  ["31/02/2026", "is not a date"],
  ["13/13/2026", "is not a date"],
  ["24 Nov", "is not a date"],
  ["yesterday", "is not a date"],
  ["2026-11-24 25:00", "is not a date"],
  ["2026-11-24 19:30 EST", "is not a date"],
  ["2027-03-01 12:01", "is a date in the future"],
  ["1969-12-31", "is a date before 1970"],
])("%s %s", async (date, cause) => {
  expect(await objections(on(date))).toEqual([expect.stringContaining(`Line 2: Date “${date}” ${cause}`)]);
});

test("the whole column says whether the day comes first", async () => {
  expect((await starts(on("03/11/2026", "24/11/2026")))[0]).toMatch(/^2026-11-03/);
  expect((await starts(on("03/11/2026", "11/24/2026")))[0]).toMatch(/^2026-03-11/);
  expect((await starts(on("05/05/2026")))[0]).toMatch(/^2026-05-05/);
});

test("dates that fit both orders, or contradict each other, get one question", async () => {
  const question = [expect.stringContaining("day or the month")];
  expect(await objections(on("03/11/2026", "04/12/2026"))).toEqual(question);
  expect((await starts(on("03/11/2026"), "Month first"))[0]).toMatch(/^2026-03-11/);
  expect(await objections(on("24/11/2026", "11/24/2026"))).toEqual(question);
  expect(await objections(on("24/11/2026", "11/24/2026"), "Day first")).toEqual([
    expect.stringMatching(/^Line 3/),
  ]);
});

test("a date and a time without an offset are in the phone's zone of that day", async () => {
  const { world, load, rows } = await newImporter();
  world.zone = "America/New_York";
  await load("Time,Date,Pipe,Blend\n7:30 pm,2026-07-04,Barn,Almanac\n,2026-12-24,Barn,Almanac");
  expect((await rows("sessions")).map((row) => row.Start)).toEqual([
    "2026-07-04T19:30:00-04:00",
    "2026-12-24T00:00:00-05:00",
  ]);
});

test("durations are minutes unless they say otherwise", async () => {
  const file = (...cells: string[]) =>
    ["Date,Bowls,Duration", ...cells.map((cell) => `2026-01-20,1,${cell}`)].join("\n");
  const minutes = (await imported(file("45", "1h 15m", "0:40:30", "1.5 hours"))).map((row) => row.Minutes);
  expect(minutes).toEqual(["45", "75", "40.5", "90"]);
  expect(await imported(file("1:15"), "hours")).toMatchObject([{ Minutes: "75" }]);
});

test("an amount is a weight or bowls of the pipe's size, and a missing one is asked about", async () => {
  const { load, rows } = await newImporter();
  await load("Pipe,Bowl size (g)\nBarn,2");
  const file =
    "Date,Pipe,Blend,Bowls,Amount (g)\n2026-01-20,barn,A,1.5,\n2026-01-21,Barn,A,1,2.2\n2026-01-22,Other,A,,";
  await load(file, "One bowl each");
  expect((await rows("sessions")).map((row) => [row.Pipe, row["Amount (g)"], row.Notes])).toEqual([
    ["Barn", "3", ""],
    ["Barn", "2.2", "Bowls: 1"],
    ["Other", "3", ""],
  ]);
  expect(await objections(file, "Leave them out")).toEqual([expect.stringMatching(/^Line 4/)]);
  expect(await objections("Date,Pipe,Blend,Grams,Rating\n2026-01-20,A,B,0,4.5")).toEqual([
    expect.stringMatching(/“0” is not above 0.*“4.5” is not a whole number/),
  ]);
});
