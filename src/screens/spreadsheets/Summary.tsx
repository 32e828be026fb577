import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Figure } from "../../components/figure/Figure";
import { Caption } from "../../components/type/Caption";
import { Warning } from "../../components/type/Warning";
import { FREE_LIMIT } from "../../rules/limits";
import type { Preview } from "../../services/spreadsheets/preview";
import { KEY_FIELD } from "../../spreadsheets/fields";
import { assumptionsOf, hasKeyColumn } from "../../spreadsheets/table";

type Props = { preview: Preview };

export const Summary = ({ preview: { layout, counts, undecided, overLimit } }: Props): ReactNode => {
  const { t } = useTranslation();
  const { table } = layout;
  if (!hasKeyColumn(layout)) return <Warning>{t(`spreadsheets.needsColumn.${KEY_FIELD[table]}`)}</Warning>;
  return (
    <View className="gap-2">
      {undecided ? (
        <Caption>{t("spreadsheets.answerFirst")}</Caption>
      ) : (
        <Figure
          value={String(counts[table])}
          caption={t(`spreadsheets.toAdd.${table}`, { count: counts[table] })}
        />
      )}
      {overLimit.map(({ table: full, held }) => (
        <Warning key={full}>
          {t("spreadsheets.overLimit", {
            limit: t(`spreadsheets.counts.${full}`, { count: FREE_LIMIT }),
            held,
            adding: counts[full],
          })}
        </Warning>
      ))}
      {!undecided &&
        assumptionsOf(layout).map((name) => (
          <Caption key={name}>{t(`spreadsheets.assumed.${name}`)}</Caption>
        ))}
    </View>
  );
};
