// What the screens would show, for each key of an "expect" step.
import { amountFormat, nameOrDeleted } from "../../src/locales/amounts";
import { chipText } from "../../src/locales/durations";
import { dryingMinutes } from "../../src/rules/drying";
import { minutesUntilReady, pipeStatus } from "../../src/rules/rotation";
import { isLow } from "../../src/rules/stock";
import { listCards } from "../../src/services/card-views";
import { listPipes } from "../../src/services/pipe-views";
import { periodStatistics } from "../../src/services/statistics";

const formatOf = ({ collection, device }) =>
  amountFormat(device.locale.decimalMark, collection.settings.get().unit);

const only = (expected, found) => Object.fromEntries(Object.keys(expected).map((key) => [key, found[key]]));

const perCard = (show) => async (run, expected) => {
  const cards = await listCards(run.collection);
  return only(expected, Object.fromEntries(cards.map((card) => [card.name, show(card, formatOf(run))])));
};

export const OBSERVATIONS = {
  stock: perCard((card, format) => format.stock(card)),
  micrograms: perCard((card) => card.stock),
  forecast: perCard((card, format) => format.forecast(card)),
  low: async (run) =>
    (await listCards(run.collection))
      .filter(isLow)
      .map((card) => card.name)
      .sort(),
  alerts: async (run) => run.world.alerts.map((alert) => run.cardNames.get(alert.cardId)),
  pipes: async (run) =>
    (await listPipes(run.collection)).map((pipe) => [
      pipe.name,
      chipText(pipeStatus(pipe, run.world.now), minutesUntilReady(pipe, run.world.now)),
    ]),
  stats: async (run, expected) => {
    const stats = await periodStatistics(run.collection, expected.period, expected.back ?? 0);
    return only(expected, {
      period: stats.period,
      back: expected.back,
      count: stats.sessions,
      used: formatOf(run).weight(stats.used),
      bars: stats.bars.map((bar) => bar.sessions),
      topPipes: stats.topPipes.map((top) => [nameOrDeleted("pipe", top.name), top.sessions]),
      topTobaccos: stats.topCards.map((top) => [nameOrDeleted("card", top.name), top.sessions]),
    });
  },
  drying: async (_run, expected) => ({ ...expected, minutes: dryingMinutes(expected) }),
};
