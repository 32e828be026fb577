import { z } from "zod";
import type { Card } from "../database/records";
import { DEFAULT_LOW_THRESHOLD, MAX } from "../rules/limits";
import type { DecimalMark } from "../rules/numbers";
import { stockAtPackageSize, type Quantity, type Run } from "../rules/stock";
import { GRAM, type WeightUnit } from "../rules/weight";
import { level, nameField, numberField, optionalTextField, textField } from "./fields";
import {
  editableCount,
  optionalWeightField,
  readWeight,
  weightField,
  weightText,
  type WeightText,
} from "./weight-field";

const STOCK = { max: MAX.stock };
const PACKAGE_SIZE = { max: MAX.stock, aboveZero: true };

export type Blend = Pick<Card, "catalogId" | "name" | "manufacturer" | "cut" | "strength" | "moisture">;

/** `quantity` is null where the stock was left as it is. */
export type CardInput = Blend &
  Pick<Card, "stockMode" | "packageSize" | "lowThreshold" | "notes"> & { quantity: Quantity | null };

/** A quantity is null until it is typed over: the field then shows the card's stock, and saving leaves it. */
export type CardValues = Omit<Blend, "manufacturer"> & {
  manufacturer: string;
  stockMode: Card["stockMode"];
  weight: WeightText | null;
  packages: string | null;
  packageSize: WeightText;
  lowThreshold: WeightText;
  notes: string;
};

export const cardForm = (mark: DecimalMark): z.ZodType<CardInput, CardValues> => {
  const card = z.object({
    catalogId: z.string().nullable(),
    name: nameField(MAX.label),
    manufacturer: optionalTextField(MAX.label),
    cut: textField(MAX.label),
    strength: level,
    moisture: level,
    weight: z.custom<WeightText | null>(),
    packages: z.string().nullable(),
    lowThreshold: weightField(mark, STOCK),
    notes: textField(MAX.notes),
  });
  const byWeight = card.extend({
    stockMode: z.literal("weight"),
    weight: weightField(mark, STOCK)
      .transform((weight) => ({ weight }))
      .nullable(),
    packageSize: optionalWeightField(mark, PACKAGE_SIZE),
  });
  const byPackage = card.extend({
    stockMode: z.literal("package"),
    packages: numberField(mark, { min: 0, max: MAX.packages })
      .transform((packages) => ({ packages }))
      .nullable(),
    packageSize: weightField(mark, PACKAGE_SIZE),
  });
  return z.discriminatedUnion("stockMode", [
    byWeight.transform(({ weight, packages: _, ...rest }) => ({ ...rest, quantity: weight })),
    byPackage.transform(({ weight: _, packages, ...rest }) => ({ ...rest, quantity: packages })),
  ]);
};

/** What the form shows when it opens on a card, on a blend from the catalog, or on neither. */
export const cardValues = (source: Card | Blend | null, unit: WeightUnit, mark: DecimalMark): CardValues => {
  const card = source && "stock" in source ? source : null;
  return {
    catalogId: source?.catalogId ?? null,
    name: source?.name ?? "",
    manufacturer: source?.manufacturer ?? "",
    cut: source?.cut ?? "",
    strength: source?.strength ?? 3,
    moisture: source?.moisture ?? 3,
    stockMode: card?.stockMode ?? "weight",
    weight: card ? null : weightText(null, unit, mark),
    packages: card ? null : "1",
    packageSize: weightText(card ? card.packageSize : 50 * GRAM, unit, mark),
    lowThreshold: weightText(card?.lowThreshold ?? DEFAULT_LOW_THRESHOLD, unit, mark),
    notes: card?.notes ?? "",
  };
};

/** What the untouched quantity fields show: the stock as it will be at the package size now in the form. */
export const untouchedQuantity = (
  runs: readonly Run[],
  packageSize: WeightText,
  mark: DecimalMark,
): { weight: WeightText; packages: string } => {
  const reading = readWeight(packageSize, mark, PACKAGE_SIZE);
  const size = "value" in reading ? reading.value : null;
  const stock = stockAtPackageSize(runs, size);
  return {
    weight: weightText(stock, packageSize.unit, mark),
    packages: size === null ? "" : editableCount(stock, size, mark),
  };
};
