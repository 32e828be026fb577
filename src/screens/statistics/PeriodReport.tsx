import { useNavigation } from "@react-navigation/native";
import { memo, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Choices } from "../../components/choices/Choices";
import { Figure } from "../../components/figure/Figure";
import { Notice } from "../../components/notice/Notice";
import { Ranking } from "../../components/ranking/Ranking";
import { Caption } from "../../components/type/Caption";
import { useAmounts, useDates } from "../../hooks/format";
import type { PeriodStatistics, Tally } from "../../services/statistics";
import type { Navigation } from "../../types/routes";
import { BarChart } from "./BarChart";

const MEASURES = ["sessions", "used"] as const;

type Props = { stats: PeriodStatistics; width: number };

export const PeriodReport = memo(({ stats, width }: Props): ReactNode => {
  const { t } = useTranslation();
  const navigation = useNavigation<Navigation>();
  const amounts = useAmounts();
  const dates = useDates();
  const [measure, setMeasure] = useState<(typeof MEASURES)[number]>("sessions");
  const { period } = stats;

  const inWords = (tally: Tally): string =>
    `${t("units.sessions", { count: tally.sessions })}, ${amounts.weight(tally.used)}`;
  const comparison = `${t(`statistics.before.${period}`)}: ${inWords(stats.previous)}`;
  if (stats.sessions === 0) {
    return (
      <Notice icon="bars" title={t("statistics.empty")} message={t("statistics.emptyHint")}>
        <Caption className="text-center">{comparison}</Caption>
      </Notice>
    );
  }

  const bars = stats.bars.map((bar) => ({
    value: bar[measure],
    text: measure === "used" ? amounts.bareWeight(bar.used) : String(bar.sessions),
    axis: dates.axisLabel(period, bar),
    spoken: bar.sessions > 0 ? `${dates.barTitle(period, bar)}: ${inWords(bar)}` : "",
  }));
  const openBar = (index: number): void => {
    const bar = stats.bars[index];
    if (bar)
      navigation.navigate("SessionList", { title: dates.barTitle(period, bar), filter: { span: bar } });
  };

  return (
    <>
      <View className="flex-row flex-wrap gap-x-8 gap-y-2">
        <Figure
          value={String(stats.sessions)}
          caption={t("statistics.sessions", { count: stats.sessions })}
        />
        <Figure value={amounts.weight(stats.used)} caption={t("statistics.used")} />
      </View>
      <Caption>{comparison}</Caption>
      <BarChart key={`${period} ${stats.from} ${measure}`} bars={bars} width={width} onOpen={openBar} />
      <Choices
        label={t("statistics.barsShow")}
        options={MEASURES.map((value) => ({ value, label: t(`statistics.measures.${value}`) }))}
        value={measure}
        onChange={setMeasure}
      />
      <Ranking
        title={t("statistics.topPipes")}
        subject="pipe"
        entries={stats.topPipes}
        by="sessions"
        beside="used"
      />
      <Ranking
        title={t("statistics.topCards")}
        subject="card"
        entries={stats.topCards}
        by="sessions"
        beside="used"
      />
    </>
  );
});
