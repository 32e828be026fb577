import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Section } from "../../components/section/Section";
import { OptionSheet } from "../../components/sheet/OptionSheet";
import { targetsOf, type Target } from "../../spreadsheets/fields";
import { retarget } from "../../spreadsheets/headers";
import { shortened } from "../../spreadsheets/remarks";
import type { Sheet } from "../../spreadsheets/sheet";
import type { Layout } from "../../spreadsheets/table";
import { ColumnItem } from "./ColumnItem";

type Props = { sheet: Sheet; layout: Layout; onChange: (targets: Target[]) => void };

export const Columns = ({ sheet, layout: { table, targets }, onChange }: Props): ReactNode => {
  const { t } = useTranslation();
  const [open, setOpen] = useState<number | null>(null);
  const headerOf = (column: number): string => shortened(sheet.headers[column]?.text ?? "");
  return (
    <Section title={t("spreadsheets.columns")}>
      {targets.map((target, column) => (
        <ColumnItem
          key={column}
          header={headerOf(column)}
          example={shortened(sheet.examples[column] || t("spreadsheets.emptyColumn"))}
          target={target}
          onPress={() => setOpen(column)}
        />
      ))}
      {open !== null && (
        <OptionSheet
          title={headerOf(open)}
          options={targetsOf(table).map((value) => ({ value, label: t(`spreadsheets.targets.${value}`) }))}
          value={targets[open] ?? "extra"}
          onPick={(target) => onChange(retarget(targets, open, target))}
          onClose={() => setOpen(null)}
        />
      )}
    </Section>
  );
};
