import { settled, START } from "../../test/support/phone";
import { aCard, aPipe, grams, starterCollection } from "../../test/support/records";
import { DAY, HOUR, MINUTE } from "../rules/time";
import { addCard, deleteCard } from "./cards";
import { historyPage } from "./history";
import { addPipe, deletePipe } from "./pipes";
import { sessionDraft } from "./session-draft";
import { deleteSession, editSession, undoSession } from "./sessions";
import { changeStock } from "./stock-entries";

test("a session from before its card asks once, and keeps the answer through edits", async () => {
  const { collection, log, stock } = await starterCollection();
  expect(await log({ startedAt: START - DAY })).toMatchObject({ question: "fromStock", undo: null });
  const { undo } = await log({ startedAt: START - DAY }, { fromStock: false });
  expect(
    (await editSession(collection, undo.id, { startedAt: START - 2 * DAY, portion: { bowls: 2 } })).question,
  ).toBeNull();
  expect(await stock()).toBe(50);

  await editSession(collection, undo.id, { startedAt: START });
  expect(await stock()).toBe(44);
});

test("earlier on the day that the card was added, nothing is asked", async () => {
  const { log } = await starterCollection();
  expect(await log({ startedAt: START - 11 * HOUR })).toMatchObject({
    question: null,
    stock: { leaves: grams(47) },
  });
});

test("an edit asks about an overdraw only when it changes the draw", async () => {
  const { collection, log } = await starterCollection();
  const { undo } = await log({ portion: { weight: grams(60) } }, { overdraw: true });
  expect((await editSession(collection, undo.id, { notes: "Generous" })).question).toBeNull();
  expect(await editSession(collection, undo.id, { portion: { weight: grams(51) } })).toMatchObject({
    question: "overdraw",
    stock: { available: grams(50) },
  });
});

test("a duration moves an untouched start back, so that the session ends now", async () => {
  const { log } = await starterCollection();
  expect((await log({ duration: 45 * MINUTE })).fields).toMatchObject({
    startedAt: START - 45 * MINUTE,
    endedAt: START,
  });
});

test("a session edited after travel stays in the zone where it was logged", async () => {
  const { collection, world, log } = await starterCollection();
  world.zone = "Asia/Tokyo";
  const { undo } = await log();
  world.zone = "America/Los_Angeles";
  expect((await editSession(collection, undo.id, { startedAt: START - MINUTE })).fields.utcOffset).toBe(540);
});

test("undo takes back a save and an edit", async () => {
  const { collection, log, stock } = await starterCollection();
  const other = await addCard(collection, aCard({ name: "Orient" }));
  const logged = await log();
  const edited = await editSession(collection, logged.undo.id, { cardId: other });
  await undoSession(collection, edited.undo);
  expect([await stock(), await stock(other)]).toEqual([47, 50]);
  await undoSession(collection, logged.undo);
  expect([await stock(), (await historyPage(collection, {})).rows]).toEqual([50, []]);
});

test("a delete can be undone after its pipe and card have gone", async () => {
  const { collection, log, pipeId, cardId } = await starterCollection();
  const undo = await deleteSession(collection, (await log()).undo.id);
  await deletePipe(collection, pipeId);
  await deleteCard(collection, cardId);
  await undoSession(collection, undo);
  expect((await historyPage(collection, {})).rows).toMatchObject([
    { pipeName: null, cardName: null, amount: grams(3) },
  ]);
});

test("neither a refused nor a failing alert fails the save, and a refusal turns alerts off", async () => {
  const { collection, device, world, cardId, log, stock } = await starterCollection();
  device.notifications.show = () => Promise.reject(new Error("No notifications"));
  await log({ portion: { weight: grams(41) } });
  await settled();
  expect([await stock(), collection.settings.get().alertsOn]).toEqual([9, true]);

  world.notificationsAllowed = false;
  await changeStock(collection, cardId, "add", { weight: grams(2) });
  await log();
  await settled();
  expect([await stock(), collection.settings.get().alertsOn]).toEqual([8, false]);
});

test("analytics hears nothing until it is switched on, and then only names", async () => {
  const { collection, world, log } = await starterCollection();
  await log();
  collection.settings.update({ analyticsOn: true });
  await log({ notes: "Private" });
  expect(world.events).toEqual(["session_logged"]);
});

test("the editor opens on the next pipe, with its last tobacco while that is in stock", async () => {
  const { collection, world, log, pipeId, cardId } = await starterCollection();
  const opened = async (request = {}) => (await sessionDraft(collection, request)).input;
  expect(await opened()).toMatchObject({ pipeId, cardId, portion: { bowls: 1 }, startedAt: null });

  const bent = await addPipe(collection, aPipe({ name: "Bent" }));
  const orient = await addCard(collection, aCard({ name: "Orient" }));
  expect((await opened()).cardId).toBeNull();

  await log();
  expect(await opened()).toMatchObject({ pipeId: bent, cardId });
  world.now += HOUR;
  await log({ pipeId: bent, cardId: orient });
  expect(await opened()).toMatchObject({ pipeId, cardId });

  await changeStock(collection, cardId, "set", { weight: 0 });
  expect(await opened({ pipeId })).toMatchObject({ pipeId, cardId: orient });
});
