import { tzOffset } from "@date-fns/tz";
import { quickStarts } from "./session";

test("quick starts are local times that have passed, also across a change of the clocks", () => {
  const starts = quickStarts(Date.parse("2027-03-28T10:00:00+02:00"), (at) =>
    tzOffset("Europe/Berlin", new Date(at)),
  );
  expect(starts.slice(0, 3)).toEqual([
    { name: "hourAgo", at: Date.parse("2027-03-28T09:00:00+02:00") },
    { name: "thisMorning", at: Date.parse("2027-03-28T09:00:00+02:00") },
    { name: "yesterdayEvening", at: Date.parse("2027-03-27T20:00:00+01:00") },
  ]);
});
