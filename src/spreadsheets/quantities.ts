import { parseNumber, type DecimalMark } from "../rules/numbers";
import { unitNamed, type Unit } from "./units";

/** A number as it was written, with the unit beside it. */
export type Term = { digits: string; unit?: Unit };

const LONGEST = 60;
const TERM = /([-−+]?[.,]?\d(?:[\d.,:/]|[ '’-](?=\d))*(?:e[-+]?\d+)?) ?([^\d\s]*) ?/g;
const COMPOUNDS = ["lb oz", "h min", "min s", "h min s"];
const EITHER_MARK = /^[-−+]?[1-9]\d{0,2}[.,]\d{3}$/;

/** Splits "50 g" or "1 lb 4 oz" into its terms. Null where the cell holds anything else. */
export const termsOf = (cell: string): Term[] | null => {
  if (cell.length > LONGEST) return null;
  const text = cell
    // Without the space, normalising would turn 1½ into 11/2.
    .replace(/(\d)([¼-¾⅐-⅞])/g, "$1 $2")
    .normalize("NFKC")
    .toLowerCase()
    .replace(/⁄/g, "/")
    .replace(/\s+/g, " ");
  const terms: Term[] = [];
  const rest = text.replace(TERM, (_, digits: string, word: string) => {
    const unit = word === "" ? undefined : unitNamed(word);
    terms.push({ digits, unit });
    return unit ? "" : word;
  });
  const fits = terms.length === 1 || COMPOUNDS.includes(terms.map((term) => term.unit).join(" "));
  return rest === "" && fits ? terms : null;
};

/** Whether a number, such as 1,250, has a different value with each decimal mark. */
export const fitsEitherMark = (digits: string): boolean => EITHER_MARK.test(digits);

/** The decimal mark that a number gives away, if it does. */
export const markShownBy = (digits: string): DecimalMark | undefined => {
  const [last, before] = (digits.match(/[.,]/g) ?? []).reverse();
  if (last === undefined || fitsEitherMark(digits)) return undefined;
  const groups = last === before;
  return (last === ".") === groups ? "," : ".";
};

/** Reads a decimal, a fraction (1 1/2), an exponent (5E+1) or sixtieths (1:30). */
export const valueOf = (digits: string, mark: DecimalMark): number | null => {
  const fraction = /^(?:(\d+)[ -])?(\d+)\/(\d+)$/.exec(digits);
  if (fraction) {
    const part = Number(fraction[2]) / Number(fraction[3]);
    // 50/100 is more likely what is left of a tin than half a gram.
    const usual = [2, 3, 4, 8, 16, 32, 64].includes(Number(fraction[3]));
    return usual && part < 1 ? Number(fraction[1] ?? 0) + part : null;
  }
  const clock = /^(\d+):([0-5]\d)(?::([0-5]\d))?$/.exec(digits);
  if (clock) return Number(clock[1]) + Number(clock[2]) / 60 + Number(clock[3] ?? 0) / 3600;

  const [decimal = "", exponent] = digits.replace(/^\+/, "").split("e");
  const spaced = /^\d{1,3}([ '’]\d{3})+([.,]\d+)?$/.test(decimal);
  const value = parseNumber(spaced ? decimal.replace(/[ '’]/g, "") : decimal, mark);
  if (value === null || exponent === undefined) return value;
  const scaled = Number(`${value}e${exponent}`);
  return Number.isFinite(scaled) ? scaled : null;
};
