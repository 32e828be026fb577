import { existsSync } from "node:fs";
import { starterCollection } from "../../test/support/records";
import { CUTS, LEVELS } from "../rules/tobacco-kinds";
import { heldCardId, searchCatalog } from "./catalog";

const makers = (query) => [...new Set(searchCatalog({ query }).map((entry) => entry.manufacturer))];

test("there are 1,270 well-formed blends, each with a picture and no link", () => {
  const entries = searchCatalog({ query: "" });
  const wellFormed = ({ cut, strength, moisture, photoAsset }) =>
    CUTS.includes(cut) &&
    LEVELS.includes(strength) &&
    LEVELS.includes(moisture) &&
    existsSync(`assets/catalog/pictures/${photoAsset}.webp`);
  expect(new Set(entries.filter(wellFormed).map((entry) => entry.id)).size).toBe(1270);
  expect(JSON.stringify(entries)).not.toMatch(/https?:|www\.|\.com\b/i);
});

test("search ignores punctuation and word order, and filters narrow it", () => {
  expect(makers("gl pease")).toEqual(["G. L. Pease"]);
  expect(makers("rattrays")).toEqual(["Rattray's"]);
  expect(searchCatalog({ query: "nightcap PETERSON" })).toMatchObject([{ blend: "Nightcap" }]);
  const filter = { manufacturer: "Samuel Gawith", cut: "Flake", strength: 3 };
  const found = searchCatalog({ query: "", ...filter });
  expect(
    new Set(found.map(({ manufacturer, cut, strength }) => [manufacturer, cut, strength].join())),
  ).toEqual(new Set(["Samuel Gawith,Flake,3"]));
});

test("a card typed in by hand is recognised as the catalog's blend", async () => {
  const { collection, cardId } = await starterCollection({ name: "nightcap", manufacturer: "PETERSON" });
  expect(await heldCardId(collection, searchCatalog({ query: "peterson nightcap" })[0])).toBe(cardId);
  expect(await heldCardId(collection, searchCatalog({ query: "rattrays" })[0])).toBeNull();
});
