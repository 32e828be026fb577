import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/button/Button";
import { FullNotice } from "../../components/notice/Notice";
import { Screen } from "../../components/screen/Screen";
import type { ImportCounts } from "../../services/spreadsheets/plan";
import { TABLES, type Table } from "../../spreadsheets/fields";
import type { Navigation } from "../../types/routes";

export type Outcome = { table: Table; counts: ImportCounts; leftOut: number };

type Props = Outcome & { onAnother: () => void };

const TABS = { pipes: "Pipes", tobacco: "Tobacco", sessions: "Sessions" } as const;

export const ImportResult = ({ table, counts, leftOut, onAnother }: Props): ReactNode => {
  const { t } = useTranslation();
  const navigation = useNavigation<Navigation>();
  const counted = (of: Table, count = counts[of]): string => t(`spreadsheets.counts.${of}`, { count });
  const lines = [
    ...TABLES.map((each) => counts[each] > 0 && t("spreadsheets.added", { records: counted(each) })),
    counts.filled > 0 && t("spreadsheets.filled", { records: counted(table, counts.filled) }),
    leftOut > 0 && t("spreadsheets.leftOut", { count: leftOut }),
  ];
  return (
    <Screen title={t("spreadsheets.title")}>
      <FullNotice icon="check" title={t("spreadsheets.doneTitle")} message={lines.filter(Boolean).join("\n")}>
        <Button
          kind="primary"
          label={t(`spreadsheets.see.${table}`)}
          onPress={() => navigation.popTo("Tabs", { screen: TABS[table] })}
        />
        <Button label={t("spreadsheets.chooseAnother")} onPress={onAnother} />
      </FullNotice>
    </Screen>
  );
};
