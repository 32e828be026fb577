import assert from "node:assert/strict";
import { GRAM } from "../../src/rules/weight";
import { cardDetails } from "../../src/services/card-details";
import { logSession } from "../../src/services/sessions";
import { filledPhone } from "../backup/support";
import { settled } from "../support/phone";
import { aSession } from "../support/records";
import { assertSound } from "./soundness";

const SAVES = 100;

/** Sessions of 0.35 g from a card of 40 g, all begun before the first has ended. */
export const overlapSaves = async () => {
  const phone = await filledPhone();
  const { collection, ids, world } = phone;
  const before = (await cardDetails(collection, ids.nightcap))!;
  const session = aSession({ pipeId: ids.eclat, cardId: ids.nightcap, portion: { weight: 350_000 } });
  const outcomes = await Promise.all(Array.from({ length: SAVES }, () => logSession(collection, session)));
  await settled();

  const after = (await cardDetails(collection, ids.nightcap))!;
  assert.equal(after.sessionCount, before.sessionCount + SAVES);
  assert.equal(after.stock, 5 * GRAM);
  assert.equal(
    new Set(outcomes.map(({ stock }) => stock?.leaves)).size,
    SAVES,
    "two saves saw the same stock",
  );
  assert.equal(world.alerts.length, 1);
  await assertSound(phone);
  console.log(`${SAVES} overlapping saves: none lost, the stock exact, one alert`);
};
