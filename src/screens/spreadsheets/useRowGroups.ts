import { useTranslation } from "react-i18next";
import { useAmounts, useDates } from "../../hooks/format";
import { dotted, nameOrDeleted } from "../../locales/amounts";
import type { en } from "../../locales/en";
import { wallTimeOf } from "../../rules/time";
import type { Preview } from "../../services/spreadsheets/preview";
import { blendOf, labelOf } from "../../spreadsheets/names";
import type { CardFacts, PipeFacts, SessionFacts } from "../../spreadsheets/own-format";
import type { RecordPlan } from "../../spreadsheets/records-plan";
import type { Remark } from "../../spreadsheets/remarks";
import type { Sheet } from "../../spreadsheets/sheet";

type GroupName = keyof typeof en.spreadsheets.groups;

/** Rows are put into words only as they come into view. */
export type RowGroup = {
  name: GroupName;
  size: number;
  at: (index: number) => { line?: number; text: string } | undefined;
};

const group = <Row extends object>(
  name: GroupName,
  rows: readonly Row[],
  word: (row: Row) => string,
): RowGroup => ({
  name,
  size: rows.length,
  at: (index) => rows[index] && { ...rows[index], text: word(rows[index]) },
});

const recordGroups = <Row extends object>(
  plan: RecordPlan<Row, unknown>,
  word: (row: Row) => string,
): RowGroup[] => {
  const filling = plan.filling.map(({ row }) => row);
  return [
    group("adding", plan.adding, word),
    group("filling", filling, word),
    group("there", plan.there, word),
  ];
};

/** What becomes of each line of a file. */
export const useRowGroups = ({ passed }: Sheet, { plan, bad, undecided }: Preview): RowGroup[] => {
  const { t } = useTranslation();
  const amounts = useAmounts();
  const dates = useDates();

  const remark = ({ text }: Remark): string => text;
  const pipe = (row: PipeFacts): string =>
    dotted(
      labelOf(row),
      row.shape,
      row.lengthMm !== null && `${amounts.number(row.lengthMm)} ${t("units.mm")}`,
    );
  const card = (row: CardFacts): string => dotted(labelOf(blendOf(row)), amounts.weight(row.stock));
  const session = (row: Omit<SessionFacts, "amount"> & { amount?: number }): string =>
    dotted(
      dates.date(wallTimeOf(row)),
      dates.time(wallTimeOf(row)),
      nameOrDeleted("pipe", row.pipe?.name ?? null),
      nameOrDeleted("card", row.tobacco?.name ?? null),
      row.amount !== undefined && amounts.weight(row.amount),
    );
  const planned = (): RowGroup[] => {
    if (undecided) return [];
    if (plan.table === "pipes") return recordGroups(plan, pipe);
    if (plan.table === "tobacco") return recordGroups(plan, card);
    return [
      group("adding", plan.adding, session),
      group("newPipes", plan.newPipes, labelOf),
      group("newCards", plan.newCards, labelOf),
      group("there", plan.there, session),
    ];
  };
  return [group("bad", bad, remark), ...planned(), group("passed", passed, remark)].filter(
    ({ size }) => size > 0,
  );
};
