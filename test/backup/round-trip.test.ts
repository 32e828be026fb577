import fc from "fast-check";
import { strFromU8, unzipSync } from "fflate";
import { generateCollection, ODD_SIZES } from "../../dev/collections/generated";
import { MAX } from "../../src/rules/limits";
import { HOUR } from "../../src/rules/time";
import { GRAM } from "../../src/rules/weight";
import { editCard, deleteCard } from "../../src/services/cards";
import { estimateDrying } from "../../src/services/drying";
import { deletePipe, editPipe } from "../../src/services/pipes";
import { deleteSession, logSession } from "../../src/services/sessions";
import { changeStock } from "../../src/services/stock-entries";
import { cachedEntitlement } from "../../src/services/subscription";
import { newCollection, settled, START } from "../support/phone";
import { aSession } from "../support/records";
import {
  backupOf,
  contentOf,
  fillCollection,
  filledPhone,
  restore,
  WEATHER,
  withJsonChanged,
  type Phone,
} from "./support";

const expectRoundTrip = async (phone: Phone) => {
  const other = await newCollection();
  const preview = await restore(other, await backupOf(phone));
  expect(contentOf(other)).toEqual(contentOf(phone));
  return preview;
};

const valueIn = ({ world }: Phone, sql: string) => world.sqlite.exec(sql)[0].values[0][0];

test("every record, photo and setting arrives on another phone", async () => {
  expect(await expectRoundTrip(await filledPhone())).toMatchObject({
    createdAt: START,
    counts: { pipes: 2, photos: 2, cards: 2, entries: 4, sessions: 3, estimates: 1 },
  });
});

test("an empty collection makes a backup too", async () => {
  await expectRoundTrip(await newCollection());
});

test("long notes travel in small parts, and the free limits do not apply", async () => {
  const phone = await newCollection({ subscribed: true });
  await generateCollection(phone.collection, ODD_SIZES.longNotes);
  await expectRoundTrip(phone);
  const sizes = Object.values(unzipSync(await backupOf(phone))).map((file) => file.length);
  expect(Math.max(...sizes)).toBeLessThan(200_000);
});

test("a photo whose file is missing keeps its place", async () => {
  const phone = await filledPhone();
  phone.world.disk.delete([...phone.world.disk.keys()][0]);
  expect(await expectRoundTrip(phone)).toMatchObject({ lostPhotos: 1 });
});

test("states that no form would take come back as they were", async () => {
  const phone = await filledPhone();
  const { collection, ids } = phone;
  await changeStock(collection, ids.navy, "set", { weight: MAX.stock });
  const { undo } = await logSession(collection, aSession({ pipeId: ids.eclat, cardId: ids.navy }));
  await changeStock(collection, ids.navy, "add", { weight: 3 * GRAM });
  await deleteSession(collection, undo!.id);
  expect(valueIn(phone, "select max(stock_ug) from cards")).toBeGreaterThan(MAX.stock);

  await editCard(collection, ids.nightcap, { packageSize: GRAM, quantity: { packages: MAX.packages } });
  await editCard(collection, ids.nightcap, { packageSize: MAX.stock, quantity: { weight: 20 * GRAM } });
  expect(valueIn(phone, "select max(amount_ug) from stock_entries")).toBeGreaterThan(Number.MAX_SAFE_INTEGER);
  await logSession(
    collection,
    aSession({ pipeId: ids.legend, cardId: ids.nightcap, startedAt: START, duration: 5 * HOUR }),
  );
  await expectRoundTrip(phone);

  await deletePipe(collection, ids.legend);
  await deleteCard(collection, ids.navy);
  phone.world.now = 0;
  await expectRoundTrip(phone);
});

test("any text and any temperature come back exactly", async () => {
  const phone = await filledPhone();
  const { collection, ids } = phone;
  const text = fc.oneof(
    fc.fullUnicodeString(),
    fc.json(),
    fc.constantFrom("null", "007", "\ufeffa", "a\u2028\r\n\\u0000'\"", "a\0b", "\ud83c"),
  );
  await fc.assert(
    fc.asyncProperty(text, fc.integer({ min: -580, max: 1400 }), async (notes, tenthsF) => {
      await editPipe(collection, ids.legend, { maker: notes, notes });
      await estimateDrying(collection, {
        ...WEATHER,
        cardId: ids.navy,
        tempC: ((tenthsF / 10 - 32) * 5) / 9,
      });
      await expectRoundTrip(phone);
    }),
  );
});

test("stock and search keys are worked out again, whatever the file says", async () => {
  const phone = await filledPhone();
  const before = contentOf(phone);
  const backup = withJsonChanged(await backupOf(phone), "records/cards-0001.json", ([card]) =>
    Object.assign(card, { stock: 1, nameKey: "wrong" }),
  );
  await restore(phone, backup);
  expect(contentOf(phone)).toEqual(before);
});

test.each([true, false])(
  "consent and the subscription stay with each phone (given here: %s)",
  async (here) => {
    const phoneWith = async (given: boolean) => {
      const phone = await newCollection({ subscribed: given });
      await fillCollection(phone.collection);
      phone.collection.settings.update({ analyticsOn: given, ageConfirmedAt: given ? START : null });
      return phone;
    };
    const [phone, other] = [await phoneWith(here), await phoneWith(!here)];
    const settings = phone.collection.settings.get();
    const backup = await backupOf(other);
    expect(
      Object.values(unzipSync(backup))
        .map((file) => strFromU8(file))
        .join(),
    ).not.toMatch(/analytics|ageConfirmed|entitlement|annual/);

    await restore(
      phone,
      withJsonChanged(backup, "settings.json", (json) =>
        Object.assign(json, other.collection.settings.get()),
      ),
    );
    expect(phone.collection.settings.get()).toEqual(settings);
    expect(await cachedEntitlement(phone.collection)).toMatchObject({ active: here });
  },
);

test("restoring a low card sends no alert", async () => {
  const phone = await filledPhone();
  const low = withJsonChanged(
    await backupOf(phone),
    "records/cards-0001.json",
    ([card]) => (card.lowThreshold = MAX.stock),
  );
  await restore(phone, low);
  await settled();
  expect(phone.world.alerts).toEqual([]);
});

test("no place in the order of recording is given out twice, on either phone", async () => {
  const phone = await filledPhone();
  const logAndDelete = async ({ collection }: Phone) => {
    const { undo } = await logSession(
      collection,
      aSession({ pipeId: phone.ids.eclat, cardId: phone.ids.navy }),
    );
    return (await deleteSession(collection, undo!.id)).was!.seq;
  };
  const beforeBackup = await logAndDelete(phone);
  const backup = await backupOf(phone);
  const afterBackup = await logAndDelete(phone);

  const other = await newCollection();
  await restore(other, backup);
  expect(await logAndDelete(other)).toBeGreaterThan(beforeBackup);
  await restore(phone, backup);
  expect(await logAndDelete(phone)).toBeGreaterThan(afterBackup);

  const third = await newCollection();
  await restore(
    third,
    withJsonChanged(backup, "manifest.json", (manifest) => (manifest.lastSeq = 0)),
  );
  expect(await logAndDelete(third)).toBe(8);
});
