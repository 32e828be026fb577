import { useNavigation } from "@react-navigation/native";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useAmounts, useDates } from "../../hooks/format";
import { dotted, nameOrDeleted } from "../../locales/amounts";
import { wallTimeOf } from "../../rules/time";
import type { HistoryRow } from "../../services/history";
import type { Navigation } from "../../types/routes";
import { Tap } from "../tap/Tap";
import { Caption } from "../type/Caption";
import { Type } from "../type/Type";

type Props = { session: HistoryRow; opensDay: boolean };

export const SessionItem = memo(({ session, opensDay }: Props): ReactNode => {
  const { t } = useTranslation();
  const navigation = useNavigation<Navigation>();
  const amounts = useAmounts();
  const dates = useDates();
  const start = wallTimeOf(session);
  return (
    <View>
      {opensDay && (
        <Type role="heading" size="small" strong tone="accent" className="pt-4 uppercase">
          {dates.day(start)}
        </Type>
      )}
      <Tap
        testID="session"
        onPress={() => navigation.navigate("SessionEditor", { id: session.id })}
        className="border-b border-briar py-2"
      >
        <View className="flex-row gap-3">
          <Type numberOfLines={3} className="flex-1">
            {nameOrDeleted("card", session.cardName)}
          </Type>
          <Type>{amounts.weight(session.amount)}</Type>
        </View>
        <Caption>
          {dotted(
            dates.time(start),
            nameOrDeleted("pipe", session.pipeName),
            session.rating !== null && t("sessions.rated", { rating: session.rating }),
          )}
        </Caption>
        {session.notes !== "" && (
          <Type size="small" numberOfLines={2}>
            {t("sessions.quoted", { notes: session.notes })}
          </Type>
        )}
      </Tap>
    </View>
  );
});
