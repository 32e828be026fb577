import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/button/Button";
import { Body } from "../../components/screen/Body";
import { Screen } from "../../components/screen/Screen";
import { Section } from "../../components/section/Section";
import { Caption } from "../../components/type/Caption";
import { Type } from "../../components/type/Type";
import { dotted } from "../../locales/amounts";
import type { PickedSheet } from "../../services/spreadsheets/preview";
import type { Table } from "../../spreadsheets/fields";
import { shortened } from "../../spreadsheets/remarks";
import { TableChoice } from "./TableChoice";

type Props = { sheet: PickedSheet; onPick: (table: Table) => void; onClose: () => void };

export const WhichTable = ({ sheet, onPick, onClose }: Props): ReactNode => {
  const { t } = useTranslation();
  return (
    <Screen
      kind="editor"
      title={t("spreadsheets.preview")}
      actions={<Button label={t("common.close")} onPress={onClose} />}
    >
      <Body>
        <Type>{t("spreadsheets.whichTable")}</Type>
        <TableChoice fileName={sheet.name} value={null} onChange={onPick} />
        <Section title={t("spreadsheets.columns")} />
        <Caption>{dotted(...sheet.headers.map((header) => shortened(header.text)))}</Caption>
      </Body>
    </Screen>
  );
};
