import { MAX } from "../rules/limits";
import { BOWL_SIZE, REST_HOURS } from "../validation/pipe-form";
import { nameKey } from "./names";
import { numberIn, weightIn } from "./number-cells";
import type { PipeFacts } from "./own-format";
import type { RowReader } from "./row-reader";
import { flagIn, joinNotes, nameIn, noteParts, textIn } from "./text-cells";

/** `saysMore` where the app's four kinds would lose some of the cell, as of "9 mm charcoal" or "balsa". */
const readFilter = (text: string): { filter: PipeFacts["filter"]; saysMore: boolean } => {
  const word = nameKey(text);
  if (/^(|none|no|n|na|false|0|(no|non|un)filter(ed)?)$/.test(word))
    return { filter: "none", saysMore: false };
  const [, before, size, after] =
    /^(\D*)([69])(?:[.,]0+)?\s*(?:mm\.?)?(\D*)$/i.exec(text.normalize("NFKC")) ?? [];
  if (size) return { filter: size === "6" ? "6mm" : "9mm", saysMore: Boolean(before || after) };
  return { filter: "other", saysMore: word !== "other" };
};

export const readPipe = (row: RowReader): PipeFacts => {
  const millimetres = (field: "lengthMm" | "bowlDepthMm" | "chamberMm"): number | null =>
    numberIn(row, field, "mm", { min: 0, max: MAX.millimetres });
  const { filter, saysMore } = readFilter(row.valueCell("filter")?.text ?? "");
  // Collectors also give a bowl's size as a word, such as Large or Group 4.
  const sizeIsWord = /^[a-z]/i.test(row.cell("bowlSize")?.text ?? "");
  return {
    name: nameIn(row, MAX.pipeName),
    maker: textIn(row, "maker"),
    shape: textIn(row, "shape"),
    material: textIn(row, "material") ?? "",
    lengthMm: millimetres("lengthMm"),
    weightG: numberIn(row, "weightG", "g", { min: 0, max: MAX.pipeGrams }),
    bowlDepthMm: millimetres("bowlDepthMm"),
    chamberMm: millimetres("chamberMm"),
    filter,
    restHours: numberIn(row, "restHours", "h", REST_HOURS) ?? row.context.settings.defaultRestHours,
    bowlSize: sizeIsWord ? null : weightIn(row, "bowlSize", BOWL_SIZE),
    inRotation: flagIn(row, "inRotation") ?? true,
    notes: joinNotes(row, noteParts(row, { filter: saysMore, bowlSize: sizeIsWord })),
  };
};
