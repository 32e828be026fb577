import fc from "fast-check";
import { numberText, parseNumber, roundHalfUp } from "./numbers";

test.each([
  ["2,5", 2.5, 2.5],
  [" .5 ", 0.5, 0.5],
  ["5.", 5, 5],
  ["\u0662\u066b\u06f5", 2.5, 2.5],
  ["1,000", 1000, 1],
  ["1.250", 1.25, 1250],
  ["0,125", 0.125, 0.125],
  ["1234,567", 1234.567, 1234.567],
  ["1,000.5", 1000.5, null],
  ["1.000.000", null, 1_000_000],
  ["−4", -4, -4],
])("%p reads as %p with a decimal point and %p with a decimal comma", (text, withPoint, withComma) => {
  expect([parseNumber(text, "."), parseNumber(text, ",")]).toEqual([withPoint, withComma]);
});

test.each(["", ".", "1.2.3", "1e3", "3 g", "0x10", "Infinity", "1 000"])("%p is not a number", (text) => {
  expect(parseNumber(text, ".")).toBeNull();
});

test("a number shown in a field reads back the same", () => {
  const roundTrip = fc.property(fc.nat(9_999_999), fc.constantFrom(".", ","), (thousandths, mark) => {
    expect(parseNumber(numberText(thousandths / 1000, mark), mark)).toBe(thousandths / 1000);
  });
  fc.assert(roundTrip, { seed: 1 });
});

test("an exact half rounds up in spite of float dust", () => {
  expect(roundHalfUp(1.005 * 100)).toBe(101);
});
