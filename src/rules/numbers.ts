/** Rounds halves up, after dropping the float dust that turns an exact 103.5 into 103.49999…. */
export const roundHalfUp = (value: number): number => Math.round(Number(value.toPrecision(14)));

export const roundTo = (value: number, decimals: number): number =>
  roundHalfUp(value * 10 ** decimals) / 10 ** decimals;

export type DecimalMark = "." | ",";

const GROUPED: Record<DecimalMark, RegExp> = {
  ".": /^[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/,
  ",": /^[1-9]\d{0,2}(\.\d{3})+(,\d*)?$/,
};

/** Arabic and Persian keypads type their own digits and decimal mark. */
const inLatinDigits = (text: string): string =>
  text
    .replace(/[\u0660-\u0669\u06f0-\u06f9]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace("\u066b", ".");

/**
 * Reads a typed number, or gives null. Either mark may be the decimal one;
 * only what could be a thousands mark is read by the locale's `mark`.
 */
export const parseNumber = (text: string, mark: DecimalMark): number | null => {
  const trimmed = inLatinDigits(text.trim());
  const negative = /^[-−]/.test(trimmed);
  const unsigned = negative ? trimmed.slice(1) : trimmed;
  const plain = GROUPED[mark].test(unsigned) ? unsigned.replaceAll(mark === "." ? "," : ".", "") : unsigned;
  if (!/^(\d+([.,]\d*)?|[.,]\d+)$/.test(plain)) return null;
  const value = Number(plain.replace(",", "."));
  return negative ? 0 - value : value;
};

/** A number with the locale's decimal mark and no grouping, so that `parseNumber` reads it back. */
export const numberText = (value: number, mark: DecimalMark, decimals = 6): string =>
  String(roundTo(value, decimals)).replace(".", mark);
