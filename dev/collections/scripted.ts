import { DAY, HOUR, MINUTE } from "../../src/rules/time";
import { GRAM, times } from "../../src/rules/weight";
import { addCard } from "../../src/services/cards";
import type { Collection } from "../../src/services/collection";
import { addPipe, markDrying } from "../../src/services/pipes";
import { logSession } from "../../src/services/sessions";
import { changeStock } from "../../src/services/stock-entries";
import { cardForm, cardValues, type CardInput } from "../../src/validation/card-form";
import { pipeForm, pipeValues, type PipeInput } from "../../src/validation/pipe-form";

type Smoked = {
  pipe: string;
  card: string;
  hoursAgo: number;
  grams?: number;
  minutes?: number;
  rating?: number;
  notes?: string;
};
type Bought = { card: string; hoursAgo: number; packages: number };

/** A collection as someone would have entered it. Pipes and cards go by their names. */
export type Script = {
  subscribed?: boolean;
  pipes?: (Partial<PipeInput> & { name: string; dryingHours?: number })[];
  cards?: (Partial<CardInput> & { name: string; grams?: number })[];
  history?: (Smoked | Bought)[];
};

/** Enters a script through the app's own services, each step at its own time. */
export const enterCollection = async (
  real: Collection,
  { pipes = [], cards = [], history = [] }: Script,
): Promise<void> => {
  const now = real.device.clock.now();
  let time = now - Math.max(0, ...history.map((step) => step.hoursAgo)) * HOUR - DAY;
  const collection: Collection = {
    ...real,
    device: { ...real.device, clock: { ...real.device.clock, now: () => time } },
    settings: { ...real.settings, get: () => ({ ...real.settings.get(), alertsOn: false }) },
  };
  const ids = new Map<string, string>();
  const idOf = (name: string): string => ids.get(name) ?? name;

  for (const { dryingHours: _, ...pipe } of pipes) {
    const blank = pipeForm(".").parse({ ...pipeValues(null, real.settings.get(), "."), name: pipe.name });
    ids.set(pipe.name, await addPipe(collection, { ...blank, ...pipe }));
  }
  for (const { grams = 50, ...card } of cards) {
    const blank = cardForm(".").parse({ ...cardValues(null, "g", "."), name: card.name, weight: null });
    ids.set(
      card.name,
      await addCard(collection, { ...blank, quantity: { weight: times(grams, GRAM) }, ...card }),
    );
  }
  for (const step of [...history].sort((a, b) => b.hoursAgo - a.hoursAgo)) {
    time = now - Math.round(step.hoursAgo * HOUR);
    if ("packages" in step) {
      await changeStock(collection, idOf(step.card), "add", { packages: step.packages });
    } else {
      const { grams, minutes = 0, rating = null, notes = "" } = step;
      const portion = grams === undefined ? { bowls: 1 } : { weight: times(grams, GRAM) };
      const session = {
        pipeId: idOf(step.pipe),
        cardId: idOf(step.card),
        startedAt: null,
        duration: minutes * MINUTE,
        portion,
        puffs: 0,
        rating,
        notes,
      };
      await logSession(collection, session, { overdraw: true });
    }
  }
  time = now;
  for (const { name, dryingHours } of pipes)
    if (dryingHours) await markDrying(collection, idOf(name), dryingHours);
};
