import { searchKey } from "../rules/search";
import { fieldsOf, TABLES, type Field, type FieldRule, type Table, type Target } from "./fields";
import { unitNamed, UNITS, type Unit } from "./units";

/** `key` is the whole header as it is compared, and `stem` the same without its unit. */
export type Header = { text: string; key: string; stem: string; unit?: Unit };

const LONGEST = 80;
/** A scale of five, or a date pattern. */
const HINT = /[([]?(?:\b1 ?[-–] ?5|(?:out of |\/ ?)5)[)\]]?$|[([](?:[dmy]+[-/.]){2}[dmy]+[)\]]$/i;

export const readHeader = (text: string): Header => {
  const words = text
    .slice(0, LONGEST)
    .normalize("NFKC")
    .replace(HINT, "")
    .replace(/\(s\)$/, (plural, at: number, whole: string) => (whole[at - 1] === " " ? plural : "s"))
    .replace(/([a-z]{2})([A-Z][a-z]*)$/, "$1 $2")
    .split(/[\s_,/()[\]:-]+/)
    .filter(Boolean);
  const key = searchKey(words.join(""));
  const last = unitNamed(words[words.length - 1] ?? "");
  // "Grams left" has a unit, and "In stock" has none.
  const first = words[0]?.toLowerCase() === "in" ? undefined : unitNamed(words[0] ?? "");
  if (last && last !== "each")
    return { text, key, unit: last, stem: searchKey(words.slice(0, -1).join(" ").replace(/ in$/i, "")) };
  if (first && first !== "each") return { text, key, unit: first, stem: searchKey(words.slice(1).join("")) };
  return { text, key, stem: key };
};

const isCalled = ({ key, stem, unit }: Header, name: string, { dimension }: FieldRule): boolean =>
  (key === name && key !== "") ||
  (stem === name && unit !== undefined && UNITS[unit].dimension === dimension);

/** Where each column goes unless the user says otherwise. `weighs` tells whether a column's cells are weights. */
export const suggestTargets = (
  table: Table,
  headers: readonly Header[],
  weighs: (column: number) => boolean = () => false,
): Target[] => {
  const targets: Target[] = headers.map(() => "extra");
  const suits = (field: Field, { stem, unit }: Header, column: number): boolean => {
    const perTin = targets.includes("container");
    if (field === "finished") return perTin;
    if (table !== "tobacco" || !/^(total)?(quantity|qty)$/.test(stem)) return true;
    // A quantity counts tins, unless something shows it to be a weight.
    const hasUnit = unit !== undefined || (targets.includes("unit") && !targets.includes("packageSize"));
    return (field === "stock") === (perTin || hasUnit || weighs(column));
  };
  for (const [field, rule] of fieldsOf(table)) {
    for (const name of rule.names) {
      const column = headers.findIndex(
        (header, at) => targets[at] === "extra" && isCalled(header, name, rule) && suits(field, header, at),
      );
      if (column < 0) continue;
      targets[column] = field;
      break;
    }
  }
  return targets;
};

/** The tables that these headers may mean, and how many of the headers the best of them knows. */
export const likelyTables = (headers: readonly Header[]): { tables: Table[]; known: number } => {
  const knownTo = (table: Table): Target[] => suggestTargets(table, headers).filter((to) => to !== "extra");
  const ofSessions = knownTo("sessions");
  const has = (field: Field): boolean => ofSessions.includes(field);
  const smoked =
    (has("pipe") && has("tobacco")) || has("bowls") || has("puffs") || (has("start") && has("minutes"));
  const counts = {
    pipes: knownTo("pipes").length,
    tobacco: knownTo("tobacco").length,
    sessions: smoked || has("start") ? ofSessions.length : 0,
  };
  const known = Math.max(...Object.values(counts));
  // A date beside a blend may be a purchase as well as a session.
  const enough = smoked ? known : Math.max(counts.pipes, counts.tobacco);
  const tables = TABLES.filter((table) => counts[table] >= enough);
  // Between pipes and tobacco, the app's own words decide: a pipe has a maker, and a blend a manufacturer.
  const says = (word: string): boolean => headers.some(({ key }) => key === word);
  if (tables.join() !== "pipes,tobacco" || says("maker") === says("manufacturer")) return { tables, known };
  return { tables: [says("maker") ? "pipes" : "tobacco"], known };
};

/** Sends one column to `target`. A field takes a single column, so its former one goes into the notes. */
export const retarget = (targets: readonly Target[], column: number, target: Target): Target[] =>
  targets.map((was, at) => (at === column ? target : was === target && was !== "omitted" ? "extra" : was));
