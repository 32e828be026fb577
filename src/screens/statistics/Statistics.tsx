import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { IconButton } from "../../components/button/IconButton";
import { Choices } from "../../components/choices/Choices";
import { Pending } from "../../components/notice/Pending";
import { Body } from "../../components/screen/Body";
import { Screen } from "../../components/screen/Screen";
import { Type } from "../../components/type/Type";
import { useAnnouncement } from "../../hooks/announcement";
import { useDates } from "../../hooks/format";
import { useStatistics } from "../../hooks/sessions";
import { PERIODS, type Period } from "../../rules/periods";
import { PeriodReport } from "./PeriodReport";

export const Statistics = (): ReactNode => {
  const { t } = useTranslation();
  const dates = useDates();
  const [{ period, back }, show] = useState<{ period: Period; back: number }>({ period: "week", back: 0 });
  const [width, setWidth] = useState(0);
  const stats = useStatistics(period, back);
  const title = stats.data && dates.periodTitle(stats.data.period, stats.data);
  useAnnouncement(title);

  return (
    <Screen kind="tab" title={t("statistics.title")}>
      <Body>
        <View
          className="-mb-3"
          onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}
        >
          <Choices
            label={t("statistics.period")}
            options={PERIODS.map((value) => ({ value, label: t(`statistics.periods.${value}`) }))}
            value={period}
            onChange={(chosen) => show({ period: chosen, back: 0 })}
          />
          <View className="-mx-3 flex-row items-center justify-between">
            <IconButton
              icon="left"
              tone="text"
              label={t("statistics.earlier")}
              onPress={() => show({ period, back: back + 1 })}
            />
            <Type className="text-center">{title}</Type>
            <IconButton
              icon="right"
              tone="text"
              label={t("statistics.later")}
              disabled={back === 0}
              onPress={() => show({ period, back: back - 1 })}
            />
          </View>
        </View>
        {stats.data ? <PeriodReport stats={stats.data} width={width} /> : <Pending reading={stats} />}
      </Body>
    </Screen>
  );
};
