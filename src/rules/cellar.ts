import { daysLeft, type Usage } from "./forecast";
import { isLow } from "./stock";
import type { Micrograms } from "./weight";

type Shelved = Usage & { lowThreshold: Micrograms };

export const CELLAR_FILTERS = ["all", "low", "empty"] as const;
export type CellarFilter = (typeof CELLAR_FILTERS)[number];
export type CellarOrder = "name" | "daysLeft";

const PASSES: Record<CellarFilter, (card: Shelved) => boolean> = {
  all: () => true,
  low: isLow,
  empty: (card) => card.stock === 0,
};

export type CellarTotals = Record<CellarFilter, number> & { weight: Micrograms };

export const cellarTotals = (cards: readonly Shelved[]): CellarTotals => ({
  all: cards.length,
  low: cards.filter(PASSES.low).length,
  empty: cards.filter(PASSES.empty).length,
  weight: cards.reduce((sum, card) => sum + card.stock, 0),
});

/** What runs out soonest comes first, then what has no forecast, then what is already gone. */
const urgency = (card: Shelved): number =>
  card.stock === 0 ? Number.MAX_VALUE : (daysLeft(card) ?? Number.MAX_SAFE_INTEGER);

/** Filters and orders cards. They arrive in name order, which settles ties. */
export const shelve = <Card extends Shelved>(
  byName: readonly Card[],
  filter: CellarFilter,
  order: CellarOrder,
): Card[] => {
  const shown = byName.filter(PASSES[filter]);
  return order === "name" ? shown : shown.sort((a, b) => urgency(a) - urgency(b));
};

/** For the picker: a pipe's favourites, then what was smoked lately, then the rest, and the empty ones last. */
export const likelyFirst = <Card extends Shelved & { id: string }>(
  byName: readonly Card[],
  favourites: readonly (string | null)[],
): Card[] => {
  const place = (card: Card): number => {
    if (card.stock === 0) return favourites.length + 2;
    const favoured = favourites.indexOf(card.id);
    return favoured >= 0 ? favoured : favourites.length + (card.usedInWindow > 0 ? 0 : 1);
  };
  const groups = Array.from({ length: favourites.length + 3 }, (): Card[] => []);
  for (const card of byName) groups[place(card)]?.push(card);
  return groups.flat();
};
