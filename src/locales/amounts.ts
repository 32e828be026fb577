import type { Card } from "../database/records";
import { daysLeft, type Usage } from "../rules/forecast";
import { numberText, type DecimalMark } from "../rules/numbers";
import type { Level } from "../rules/tobacco-kinds";
import { MICROGRAMS_PER, tenthsOf, type Micrograms, type WeightUnit } from "../rules/weight";
import { t } from ".";

export type AmountFormat = {
  number: (value: number, decimals?: number) => string;
  /** The number of a weight, without its unit. */
  bareWeight: (amount: Micrograms) => string;
  weight: (amount: Micrograms) => string;
  /** In packages or as a weight, as the card counts it. */
  stock: (card: Pick<Card, "stock" | "stockMode" | "packageSize">) => string;
  forecast: (usage: Usage) => string;
  hours: (hours: number) => string;
  level: (scale: "strength" | "moisture", level: number) => string;
};

export const amountFormat = (mark: DecimalMark, unit: WeightUnit): AmountFormat => {
  const number = (value: number, decimals = 1): string => numberText(value, mark, decimals);
  const inSizes = (amount: Micrograms, size: Micrograms): string => {
    const tenths = tenthsOf(amount, size);
    return tenths === 0 && amount > 0 ? `< ${number(0.1)}` : number(tenths / 10);
  };
  const bareWeight = (amount: Micrograms): string => inSizes(amount, MICROGRAMS_PER[unit]);
  const weight = (amount: Micrograms): string => `${bareWeight(amount)} ${t(`units.${unit}`)}`;

  return {
    number,
    bareWeight,
    weight,
    stock: ({ stock, stockMode, packageSize }) =>
      stockMode === "package" && packageSize !== null
        ? t("units.packages", {
            count: tenthsOf(stock, packageSize) / 10,
            amount: inSizes(stock, packageSize),
          })
        : weight(stock),
    forecast: (usage) => {
      if (usage.stock === 0) return t("tobacco.empty");
      const days = daysLeft(usage);
      if (days === null) return t("tobacco.noForecast");
      return days === 0 ? t("tobacco.underADay") : t("tobacco.daysLeft", { count: days });
    },
    hours: (hours) => t("units.hours", { count: hours, amount: number(hours, 2) }),
    level: (scale, level) => t(`tobacco.levels.${scale}${level as Level}`),
  };
};

/** Joins the parts that are there with a middle dot. */
export const dotted = (...parts: (string | false | null | undefined)[]): string =>
  parts.filter(Boolean).join(" · ");

export const nameOrDeleted = (subject: "pipe" | "card", name: string | null): string =>
  name ?? t(`common.deleted.${subject}`);
