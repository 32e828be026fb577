import { barAt, layOutBars } from "./bar-layout";

const month = Array.from({ length: 30 }, (_, day) => {
  const value = { 3: 12, 20: 25 }[day] ?? 0;
  return { value, text: String(value), axis: String(day + 1), spoken: "" };
});

test("a tap near a thin bar opens it, and a tap far from any opens nothing", () => {
  expect([barAt(month, 50, 300), barAt(month, 120, 300), barAt(month, 205, 300)]).toEqual([3, null, 20]);
});

test("labels that would overlap are thinned out", () => {
  const { values, axis } = layOutBars(month, 300);
  expect(values.map((label) => label.text)).toEqual(["25"]);
  expect(axis.slice(0, 3).map((label) => label.text)).toEqual(["1", "4", "7"]);
});
