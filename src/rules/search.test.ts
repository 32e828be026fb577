import { matchesAll, nameOrderKey, searchKey, searchWords } from "./search";

test.each(["nording", "ECLAT nør", "no9", "", "&"])("%p finds Éclat No. 9 by Nørding", (query) => {
  expect(matchesAll(searchKey("Éclat No. 9", "Nørding"), searchWords(query))).toBe(true);
});

test("every word has to match, in any script", () => {
  expect(matchesAll(searchKey("Трубка", null), searchWords("ТРУБ"))).toBe(true);
  expect(matchesAll(searchKey("Трубка", null), searchWords("труб бриар"))).toBe(false);
});

test("names sort without regard to case or accents, and numbers by their value", () => {
  const keys = ["apple", "Éclat", "Egg", "No. 9", "No. 10"].map(nameOrderKey);
  expect([...keys].sort()).toEqual(keys);
});
