import { cellarTotals, likelyFirst, shelve } from "./cellar";

const card = (id, stock, usedInWindow) => ({ id, stock, usedInWindow, lowThreshold: 10, firstSession: null });
const CELLAR = [card("gone", 0, 30), card("idle", 100, 0), card("slow", 8, 3), card("swift", 50, 90)];
const ids = (cards) => cards.map((each) => each.id);

test("the totals count what each filter shows", () => {
  expect(cellarTotals(CELLAR)).toEqual({ all: 4, low: 2, empty: 1, weight: 158 });
  expect(ids(shelve(CELLAR, "low", "name"))).toEqual(["gone", "slow"]);
});

test("by days left, cards without a forecast and empty ones come last", () => {
  expect(ids(shelve(CELLAR, "all", "daysLeft"))).toEqual(["swift", "slow", "idle", "gone"]);
});

test("the picker leads with a pipe's favourites, unless they are empty", () => {
  expect(ids(likelyFirst(CELLAR, ["gone", "swift"]))).toEqual(["swift", "slow", "idle", "gone"]);
});
