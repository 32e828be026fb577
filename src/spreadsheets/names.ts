import { t } from "../locales";
import { dotted } from "../locales/amounts";
import { searchKey } from "../rules/search";
import { entryOf, groupBy } from "./maps";
import type { CardFacts, Named } from "./own-format";
import type { Ask } from "./questions";

/** A name as it is compared. One that is all punctuation stays as it is. */
export const nameKey = (name: string | null | undefined): string => (name ? searchKey(name) || name : "");

export const blendOf = ({ name, manufacturer }: CardFacts): Named => ({ name, maker: manufacturer });

export const labelOf = ({ name, maker }: Named): string => dotted(name, maker);

/** The one among several of a name that is meant. Undefined while the user has not said. */
export const askWhich = <Item extends Named>(
  ask: Ask,
  kind: "whichRecord" | "whichRow",
  subject: Named,
  candidates: readonly Item[],
  idOf: (item: Item) => string,
): Item | undefined => {
  if (candidates.length <= 1) return candidates[0];
  const answer = ask(JSON.stringify([kind, subject.name, subject.maker, candidates.map(idOf)]), () => ({
    text: t(`spreadsheets.questions.${kind}`, { name: labelOf(subject) }),
    options: candidates.map((item, at) => ({ value: idOf(item), label: `${at + 1}. ${labelOf(item)}` })),
  }));
  return candidates.find((item) => idOf(item) === answer);
};

export type Directory<Held> = {
  /** The record that a session means, or the entry of `missing` that will become it. */
  find: (named: Named) => Held | Named | undefined;
  missing: Named[];
};

/** Finds the pipes, or the cards, that sessions name. */
export const directoryOf = <Held extends Named & { id: string }>(
  held: readonly Held[],
  ask: Ask,
): Directory<Held> => {
  const byName = groupBy(held, (record) => nameKey(record.name));
  const missing: Named[] = [];
  const added = new Map<string, Named>();
  const found = new Map<string, Held | Named | undefined>();

  const lookUp = (named: Named): Held | Named | undefined => {
    const [name, maker] = [nameKey(named.name), nameKey(named.maker)];
    const namesakes = byName.get(name) ?? [];
    const candidates = [
      namesakes.filter((record) => record.name === named.name && record.maker === named.maker),
      namesakes.filter((record) => nameKey(record.maker) === maker),
      maker === "" ? namesakes : [],
    ].find((records) => records.length > 0);
    if (candidates) return askWhich(ask, "whichRecord", named, candidates, (record) => record.id);
    return entryOf(added, JSON.stringify([name, maker]), () => {
      missing.push(named);
      return named;
    });
  };
  return { missing, find: (named) => entryOf(found, JSON.stringify(named), () => lookUp(named)) };
};
