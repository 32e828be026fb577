import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Choices } from "../../components/choices/Choices";
import { Field } from "../../components/fields/Field";
import { TABLES, type Table } from "../../spreadsheets/fields";

type Props = { fileName: string; value: Table | null; onChange: (table: Table) => void };

export const TableChoice = ({ fileName, value, onChange }: Props): ReactNode => {
  const { t } = useTranslation();
  const label = t("spreadsheets.holds", { fileName });
  return (
    <Field label={label}>
      <Choices
        label={label}
        options={TABLES.map((table) => ({ value: table, label: t(`spreadsheets.tables.${table}`) }))}
        value={value}
        onChange={(table) => table !== value && onChange(table)}
      />
    </Field>
  );
};
