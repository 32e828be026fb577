import { t } from "../locales";
import { MAX } from "../rules/limits";
import { numberText } from "../rules/numbers";
import { searchKey } from "../rules/search";
import { GRAM, MICROGRAMS_PER, times, type Micrograms } from "../rules/weight";
import { BLANK_CARD } from "./blanks";
import { levelIn, numberIn, weightIn } from "./number-cells";
import type { CardFacts } from "./own-format";
import { TIN_SIZE } from "./questions";
import type { RowReader } from "./row-reader";
import { flagIn, joinNotes, nameIn, noteParts, textIn } from "./text-cells";

/** `packages` is set where the stock was counted in tins. */
export type CardRow = CardFacts & { packages: number | null };

const STRENGTHS = [
  /^(very)?mild$/,
  /^(mild(to)?med(ium)?|med(ium)?(to)?mild)$/,
  /^med(ium)?$/,
  /^med(ium)?(to)?(full|strong)$/,
  /^(very|extra)?(full|strong)$/,
];
const MOISTURES = [/^verydry$/, /^dry$/, /^(average|medium|normal)$/, /^moist$/, /^(verymoist|wet)$/];
const USUAL_TINS = [
  [50, "g"],
  [100, "g"],
  [1.75, "oz"],
  [2, "oz"],
] as const;

const askTinSize = (row: RowReader): Micrograms | null => {
  const answer = row.context.ask(TIN_SIZE, () => ({
    text: t("spreadsheets.questions.tinSize", { line: row.line }),
    options: USUAL_TINS.map(([count, unit]) => ({
      value: String(times(count, MICROGRAMS_PER[unit])),
      label: `${numberText(count, row.context.mark)} ${t(`units.${unit}`)}`,
    })),
  }));
  return answer ? Number(answer) : row.wait();
};

const tinsIn = (row: RowReader, size: Micrograms | null): number | null => {
  if (!row.hasColumn("container")) return numberIn(row, "tins", "each", { min: 0, max: MAX.packages });
  return row.valueCell("container") || size !== null ? 1 : null;
};

export const checkStock = (row: RowReader, stock: Micrograms): void => {
  const cell = row.cell("stock") ?? row.cell("tins") ?? row.cell("name");
  if (cell && stock > MAX.stock)
    row.refuse(cell, t("spreadsheets.causes.tooMuch", { max: MAX.stock / GRAM }));
};

const stockIn = (row: RowReader): Pick<CardRow, "stock" | "packages" | "packageSize"> => {
  const size = weightIn(row, "packageSize", { max: MAX.stock, aboveZero: true });
  const none = { stock: 0, packages: null, packageSize: size };
  if (flagIn(row, "finished")) return none;
  if (row.valueCell("stock")) return { ...none, stock: weightIn(row, "stock", { max: MAX.stock }) ?? 0 };

  const sizeWasRead = row.isSound;
  const packages = tinsIn(row, size);
  if (!packages || !sizeWasRead) return none;
  const packageSize = size ?? askTinSize(row);
  const stock = times(packages, packageSize ?? 0);
  checkStock(row, stock);
  return { stock, packages, packageSize };
};

const modeIn = (row: RowReader, packageSize: Micrograms | null): CardRow["stockMode"] | null => {
  const cell = row.valueCell("stockMode");
  if (!cell) return null;
  const word = searchKey(cell.text);
  if (/^(weight|bulk)$/.test(word)) return "weight";
  if (!/^(package|tin)s?$/.test(word)) return row.refuse(cell, t("spreadsheets.causes.not.mode"));
  return packageSize === null && row.isSound
    ? row.refuse(cell, t("spreadsheets.causes.needsSize"))
    : "package";
};

/** A count of tins that a weight overrules is kept. Where each row is one tin, the count is ignored. */
export const cardNoteParts = (row: RowReader): string[] =>
  noteParts(row, { container: true, tins: !row.hasColumn("container") && row.valueCell("stock") !== null });

export const readCard = (row: RowReader): CardRow => {
  const stock = stockIn(row);
  return {
    ...stock,
    name: nameIn(row, MAX.label),
    manufacturer: textIn(row, "manufacturer"),
    cut: textIn(row, "cut") ?? "",
    strength: levelIn(row, "strength", STRENGTHS) ?? BLANK_CARD.strength,
    moisture: levelIn(row, "moisture", MOISTURES) ?? BLANK_CARD.moisture,
    stockMode: modeIn(row, stock.packageSize) ?? (stock.packages === null ? "weight" : "package"),
    lowThreshold: weightIn(row, "lowThreshold", { max: MAX.stock }) ?? BLANK_CARD.lowThreshold,
    notes: joinNotes(row, cardNoteParts(row)),
  };
};
