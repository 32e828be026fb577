import { GRAM } from "../../src/rules/weight";
import { findCard } from "../../src/services/card-views";
import { addCard } from "../../src/services/cards";
import { addPipe } from "../../src/services/pipes";
import { logSession } from "../../src/services/sessions";
import { cardForm, cardValues } from "../../src/validation/card-form";
import { pipeForm, pipeValues } from "../../src/validation/pipe-form";
import { settingsSchema } from "../../src/validation/settings";
import { newCollection } from "./phone";

export const grams = (count: number) => Math.round(count * GRAM);

export const aPipe = (fields = {}) => ({
  ...pipeForm(".").parse({ ...pipeValues(null, settingsSchema.parse({}), "."), name: "Apple" }),
  ...fields,
});

export const aCard = (fields = {}) => ({
  ...cardForm(".").parse({ ...cardValues(null, "g", "."), name: "Navy", weight: null }),
  quantity: { weight: grams(50) },
  ...fields,
});

export const aSession = (fields) => ({
  portion: { bowls: 1 },
  startedAt: null,
  duration: 0,
  rating: null,
  puffs: 0,
  notes: "",
  ...fields,
});

/** A collection with the pipe Apple and 50 g of Navy, and shortcuts for the two. */
export const starterCollection = async (cardFields = {}) => {
  const phone = await newCollection();
  const pipeId = await addPipe(phone.collection, aPipe());
  const cardId = await addCard(phone.collection, aCard(cardFields));
  return {
    ...phone,
    pipeId,
    cardId,
    log: (fields = {}, answers = {}) =>
      logSession(phone.collection, aSession({ pipeId, cardId, ...fields }), answers),
    stock: async (id = cardId) => (await findCard(phone.collection, id))!.stock / GRAM,
  };
};
