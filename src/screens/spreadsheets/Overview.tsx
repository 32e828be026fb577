import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "../../components/button/Button";
import { Body } from "../../components/screen/Body";
import { Screen } from "../../components/screen/Screen";
import { LinkRow } from "../../components/section/LinkRow";
import { Section } from "../../components/section/Section";
import { Caption } from "../../components/type/Caption";
import { Type } from "../../components/type/Type";
import { Warning } from "../../components/type/Warning";
import { useExportTable, usePickSheet, useTableSizes, useWork } from "../../hooks/spreadsheets";
import type { PickedSheet } from "../../services/spreadsheets/preview";
import { TABLES } from "../../spreadsheets/fields";
import { Working } from "../../components/working/Working";

type Props = { onPick: (sheet: PickedSheet) => void };

export const Overview = ({ onPick }: Props): ReactNode => {
  const { t } = useTranslation();
  const { data: sizes } = useTableSizes();
  const pickSheet = usePickSheet();
  const exportTable = useExportTable();
  const { progress, failure, start, cancel } = useWork();
  if (progress) return <Working {...progress} onCancel={cancel} />;

  const pick = (): void =>
    start("reading", async (watcher) => {
      const sheet = await pickSheet(watcher);
      if (sheet) onPick(sheet);
    });
  return (
    <Screen
      title={t("spreadsheets.title")}
      actions={<Button kind="primary" label={t("spreadsheets.choose")} onPress={pick} />}
    >
      {/* A failure is too long for the bar under large text. The key brings the top back into view. */}
      <Body key={failure}>
        <Warning>{failure}</Warning>
        <Section title={t("spreadsheets.import")}>
          <View className="gap-3 pt-3">
            <Type>{t("spreadsheets.importHint")}</Type>
            <Caption>{t("spreadsheets.previewHint")}</Caption>
          </View>
        </Section>
        <Section title={t("spreadsheets.export")}>
          {TABLES.map((table) => (
            <LinkRow
              key={table}
              label={t(`spreadsheets.exportTable.${table}`)}
              value={sizes && String(sizes[table])}
              onPress={() => start("exporting", (watcher) => exportTable(table, watcher))}
            />
          ))}
          <Caption className="pt-3">{t("spreadsheets.exportHint")}</Caption>
        </Section>
      </Body>
    </Screen>
  );
};
