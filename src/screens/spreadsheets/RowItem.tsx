import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Type } from "../../components/type/Type";
import type { RowGroup } from "./useRowGroups";

type Props = {
  group: RowGroup;
  index: number;
  /** Lets a keyboard scroll a list that holds no controls. */
  focusable?: boolean;
};

export const RowItem = ({ group, index, focusable }: Props): ReactNode => {
  const { t } = useTranslation();
  const { line, text } = group.at(index) ?? {};
  return (
    <View
      accessible
      tabIndex={focusable ? 0 : undefined}
      testID="sheet-row"
      className="border-b border-briar py-2"
    >
      {line !== undefined && (
        <Type size="small" tone={group.name === "bad" ? "warning" : "muted"}>
          {t("spreadsheets.line", { line })}
        </Type>
      )}
      <Type>{text}</Type>
    </View>
  );
};
