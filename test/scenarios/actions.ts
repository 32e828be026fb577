// Each step fills in the app's own form as a user would, and hands the result to the service behind Save.
import { switchAlerts } from "../../src/services/alerts";
import { findCard } from "../../src/services/card-views";
import { addCard, deleteCard, editCard } from "../../src/services/cards";
import { findPipe } from "../../src/services/pipe-views";
import { addPipe, deletePipe, editPipe, markDrying } from "../../src/services/pipes";
import { sessionDraft } from "../../src/services/session-draft";
import { deleteSession, editSession, logSession, undoSession } from "../../src/services/sessions";
import { changeStock } from "../../src/services/stock-entries";
import { checkEntitlement } from "../../src/services/subscription";
import { cardForm, cardValues } from "../../src/validation/card-form";
import { changesTo } from "../../src/validation/fields";
import { pipeForm, pipeValues } from "../../src/validation/pipe-form";
import { sessionForm, sessionValues } from "../../src/validation/session-form";
import { stockForm } from "../../src/validation/stock-form";

const MARK = ".";

const typed = (weight) => {
  const space = weight.lastIndexOf(" ");
  return { text: weight.slice(0, space), unit: weight.slice(space + 1), stored: null, counted: false };
};

const idOf = (ids, name) => {
  if (!ids.has(name)) throw new Error(`Nothing is called ${name}`);
  return ids.get(name);
};

const pipeInput = ({ collection }, step, pipe) => {
  const values = pipeValues(pipe, collection.settings.get(), MARK);
  values.name = step.name ?? step.pipe;
  if ("restHours" in step) values.restHours = String(step.restHours);
  if ("bowl" in step) values.bowlSize = typed(step.bowl ?? " g");
  if ("inRotation" in step) values.inRotation = step.inRotation;
  return pipeForm(MARK).parse(values);
};

const cardInput = ({ collection }, step, card) => {
  const values = cardValues(card, collection.settings.get().unit, MARK);
  values.name = step.card;
  if ("stock" in step) Object.assign(values, { stockMode: "weight", weight: typed(step.stock) });
  if ("packages" in step) Object.assign(values, { stockMode: "package", packages: String(step.packages) });
  if ("packageSize" in step) values.packageSize = typed(step.packageSize);
  if ("low" in step) values.lowThreshold = typed(step.low);
  return cardForm(MARK).parse(values);
};

const saveSession = async (run, step, id) => {
  const { collection } = run;
  const { input: draft } = await sessionDraft(collection, { id });
  const values = sessionValues(draft, collection.settings.get().unit, MARK);
  if ("pipe" in step) values.pipeId = idOf(run.pipes, step.pipe);
  if ("card" in step) values.cardId = idOf(run.cards, step.card);
  if ("amount" in step) values.portion = typed(step.amount);
  if ("bowls" in step) values.portion = { ...values.portion, text: String(step.bowls), counted: true };
  if ("start" in step) values.startedAt = Date.parse(step.start);
  else if (!id) values.startedAt = run.world.now;
  if ("minutes" in step) values.duration = String(step.minutes);
  const input = sessionForm(MARK, id ? draft : null).parse(values);

  const save = (answers) =>
    id
      ? editSession(collection, id, changesTo(draft, input), answers)
      : logSession(collection, input, answers);
  const first = await save({ fromStock: true });
  const asks = first.question === "overdraw";
  const { undo } = asks ? await save({ fromStock: true, overdraw: true }) : first;
  if ("id" in step) run.sessions.set(step.id, undo.id);
  return { asks };
};

const enterStock = (action) => (run, step) => {
  const { quantity } = stockForm(action, MARK).parse({ quantity: typed(step.amount) });
  return changeStock(run.collection, idOf(run.cards, step.card), action, quantity);
};

export const ACTIONS = {
  clock: async ({ world }, step) => {
    if (step.at) world.now = Date.parse(step.at);
    if (step.zone) world.zone = step.zone;
  },
  settings: async ({ collection }, step) => {
    if ("unit" in step) collection.settings.update({ unit: step.unit });
    if ("alerts" in step) await switchAlerts(collection, step.alerts);
  },
  billing: ({ world, collection }, step) => {
    world.store = step.state;
    return checkEntitlement(collection);
  },
  addPipe: async (run, step) =>
    run.pipes.set(step.pipe, await addPipe(run.collection, pipeInput(run, step, null))),
  editPipe: async (run, step) => {
    const id = idOf(run.pipes, step.pipe);
    const pipe = await findPipe(run.collection, id);
    await editPipe(run.collection, id, changesTo(pipe ?? {}, pipeInput(run, step, pipe)));
    run.pipes.set(step.name ?? step.pipe, id);
  },
  deletePipe: (run, step) => deletePipe(run.collection, idOf(run.pipes, step.pipe)),
  dry: (run, step) => markDrying(run.collection, idOf(run.pipes, step.pipe), step.hours),
  addCard: async (run, step) => {
    const id = await addCard(run.collection, cardInput(run, step, null));
    run.cards.set(step.card, id);
    run.cardNames.set(id, step.card);
  },
  editCard: async (run, step) => {
    const id = idOf(run.cards, step.card);
    const card = await findCard(run.collection, id);
    await editCard(run.collection, id, changesTo({ ...card, quantity: null }, cardInput(run, step, card)));
  },
  deleteCard: (run, step) => deleteCard(run.collection, idOf(run.cards, step.card)),
  addStock: enterStock("add"),
  setStock: enterStock("set"),
  log: (run, step) => saveSession(run, step, undefined),
  editSession: (run, step) => saveSession(run, step, idOf(run.sessions, step.id)),
  deleteSession: async (run, step) =>
    run.undos.set(step.id, await deleteSession(run.collection, idOf(run.sessions, step.id))),
  undoDelete: (run, step) => undoSession(run.collection, idOf(run.undos, step.id)),
};
