import assert from "node:assert/strict";
import { cards, pipePhotos } from "../../src/database/tables";
import { replay } from "../../src/rules/stock";
import { readLedger } from "../../src/services/ledger";
import { PHOTO_SIZES, photoPath } from "../../src/services/photos";
import { readLastRestore } from "../../src/services/restore/finish";
import type { Phone } from "../backup/support";

/** What holds of every collection at rest, whatever came before. */
export const assertSound = ({ collection, world }: Phone) =>
  collection.database.read(async (db) => {
    assert.deepEqual(world.sqlite.exec("pragma integrity_check")[0].values, [["ok"]]);
    assert.deepEqual(world.sqlite.exec("pragma foreign_key_check"), [], "a link is broken");
    assert.deepEqual(
      world.sqlite.exec("select seq from sessions join stock_entries using (seq)"),
      [],
      "a place was given out twice",
    );
    for (const card of await db.select().from(cards))
      assert.equal(card.stock, replay((await readLedger(db, card.id)).runs), "a stock is not its ledger's");

    const photos = await db.select().from(pipePhotos);
    const held = photos.flatMap(({ fileName }) => PHOTO_SIZES.map((size) => photoPath(size, fileName)));
    const safetyCopy = (await readLastRestore(db))?.safetyCopy;
    if (safetyCopy) held.push(safetyCopy);
    assert.deepEqual([...world.disk.keys()].sort(), held.sort(), "a file is missing or stray");
  });
