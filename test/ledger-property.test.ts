import fc from "fast-check";
import { PERIODS } from "../src/rules/periods";
import { HOUR } from "../src/rules/time";
import { cardDetails } from "../src/services/card-details";
import { listCards } from "../src/services/card-views";
import { addCard } from "../src/services/cards";
import { ledgerPage } from "../src/services/ledger-page";
import { listPipes } from "../src/services/pipe-views";
import { addPipe } from "../src/services/pipes";
import { deleteSession, editSession, logSession, undoSession } from "../src/services/sessions";
import { periodStatistics } from "../src/services/statistics";
import { changeStock, removeEntry } from "../src/services/stock-entries";
import { newCollection } from "./support/phone";
import { aCard, aPipe, aSession, grams } from "./support/records";

const OPENING = grams(60);
const YES = { overdraw: true, fromStock: true } as const;

/** The stock rule, word for word, over a plain list of everything in the order that it was recorded. */
const balancesFromScratch = (record, cardId) => {
  const own = record.filter((item) => item.cardId === cardId && !item.gone);
  const base = own.findLastIndex((item) => item.kind === "set");
  const balances = [base < 0 ? OPENING : own[base].amount];
  own.forEach((item, place) => {
    const startedAfter = base < 0 || item.at > own[base].at || (item.at === own[base].at && place > base);
    if (item.kind === "add" && place > base) balances.push(balances.at(-1) + item.amount);
    if (item.kind === "session" && startedAfter) balances.push(Math.max(0, balances.at(-1) - item.amount));
  });
  return balances;
};

const shownBalances = async (collection, cardId, before?) => {
  const { rows, next } = await ledgerPage(collection, cardId, before);
  const own = rows.flatMap((line) => line.balance ?? []).reverse();
  return next === undefined ? own : [...(await shownBalances(collection, cardId, next)), ...own];
};

const everyFigure = (collection) =>
  Promise.all([
    listPipes(collection),
    listCards(collection),
    ...PERIODS.map((period) => periodStatistics(collection, period, 0)),
  ]);

const steps = fc.array(
  fc.record({
    action: fc.constantFrom(
      ..."log log log log log log log edit edit delete undo add add set remove wait".split(" "),
    ),
    pipe: fc.nat(1),
    card: fc.constantFrom(0, 0, 0, 1),
    amount: fc.integer({ min: 1, max: 250 }).map((tenths) => grams(tenths / 10)),
    hours: fc.constantFrom(0, 0, 0, 5, 30, 400),
    pick: fc.nat(),
  }),
  { minLength: 10, maxLength: 90, size: "max" },
);

const playRandomly = async (played) => {
  const { collection, world } = await newCollection();
  world.zone = "America/Los_Angeles";
  const pipes = [await addPipe(collection, aPipe()), await addPipe(collection, aPipe({ name: "Bent" }))];
  const cards = [];
  for (const name of ["Navy", "Orient"])
    cards.push(await addCard(collection, aCard({ name, quantity: { weight: OPENING } })));
  const record = [];

  for (const { action, pipe, card, amount, hours, pick } of played) {
    const any = (fits) => record.filter(fits).at(pick % record.filter(fits).length);
    const session = any((item) => item.kind === "session" && Boolean(item.gone) === (action === "undo"));
    const entry = any((item) => item.kind !== "session" && !item.gone);
    const facts = { pipeId: pipes[pipe], cardId: cards[card], amount, at: world.now - hours * HOUR };
    const input = aSession({
      pipeId: facts.pipeId,
      cardId: facts.cardId,
      portion: { weight: amount },
      startedAt: facts.at,
    });

    if (action === "wait") world.now += hours * HOUR;
    if (action === "log")
      record.push({ ...facts, kind: "session", id: (await logSession(collection, input, YES)).undo.id });
    if (action === "edit" && session)
      await editSession(collection, Object.assign(session, facts).id, input, YES);
    if (action === "delete" && session) {
      const before = await everyFigure(collection);
      await undoSession(collection, await deleteSession(collection, session.id));
      expect(await everyFigure(collection)).toEqual(before);
      session.gone = await deleteSession(collection, session.id);
    }
    if (action === "undo" && session)
      await undoSession(collection, session.gone).then(() => delete session.gone);
    if (action === "add" || action === "set")
      record.push((await changeStock(collection, facts.cardId, action, { weight: amount })).entry);
    if (action === "remove" && entry) entry.gone = await removeEntry(collection, entry.seq);

    const stocks = (await listCards(collection)).map((row) => row.stock);
    expect(stocks).toEqual(cards.map((id) => balancesFromScratch(record, id).at(-1)));
  }

  for (const id of cards) {
    const balances = balancesFromScratch(record, id);
    expect(await shownBalances(collection, id)).toEqual(balances);
    expect((await cardDetails(collection, id)).curve.at(-1).stock).toBe(balances.at(-1));
  }
  const smoked = record.filter((item) => item.kind === "session" && !item.gone);
  for (const pipe of await listPipes(collection)) {
    expect(pipe.lastSessionEnd ?? -Infinity).toBe(
      Math.max(...smoked.filter((item) => item.pipeId === pipe.id).map((item) => item.at)),
    );
  }
  const tallyOf = ({ from, to }) => {
    const inside = smoked.filter(
      ({ at }) =>
        at + collection.device.clock.zone(at) * 60_000 >= from &&
        at + collection.device.clock.zone(at) * 60_000 < to,
    );
    return { sessions: inside.length, used: inside.reduce((sum, item) => sum + item.amount, 0) };
  };
  for (const period of PERIODS) {
    const stats = await periodStatistics(collection, period, 0);
    for (const tally of [stats, stats.previous, ...stats.bars]) expect(tally).toMatchObject(tallyOf(tally));
  }
  world.sqlite.close();
};

test("stock equals the replayed ledger, undo restores every figure, and the bars add up", () =>
  fc.assert(fc.asyncProperty(steps, playRandomly), { seed: 20_270_301, numRuns: 50 }));
