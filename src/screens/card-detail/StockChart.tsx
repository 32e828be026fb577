import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Svg, { Polygon, Polyline } from "react-native-svg";
import { Section } from "../../components/section/Section";
import { Caption } from "../../components/type/Caption";
import { useAmounts, useDates } from "../../hooks/format";
import type { StockPoint } from "../../rules/stock-curve";
import { COLORS } from "../../theme";

const HEIGHT = 88;
/** The drawing's own width. It is stretched to the screen's. */
const WIDTH = 360;

type Props = { points: readonly StockPoint[] };

export const StockChart = ({ points }: Props): ReactNode => {
  const { t } = useTranslation();
  const amounts = useAmounts();
  const dates = useDates();
  const first = points[0];
  const last = points[points.length - 1];
  if (!first || !last || first.at === last.at || points.every((point) => point.stock === first.stock))
    return null;

  const peak = Math.max(...points.map((point) => point.stock));
  const line = points
    .map(
      ({ at, stock }) =>
        `${1 + ((at - first.at) / (last.at - first.at)) * (WIDTH - 2)},${1 + (1 - stock / peak) * (HEIGHT - 2)}`,
    )
    .join(" ");
  const date = dates.date(dates.here(first.at));
  const figures = {
    date,
    first: amounts.weight(first.stock),
    peak: amounts.weight(peak),
    last: amounts.weight(last.stock),
  };

  return (
    <Section title={t("stock.chart")}>
      <View accessible role="img" aria-label={t("stock.chartLabel", figures)} className="gap-1 pt-2">
        <Caption>{figures.peak}</Caption>
        <Svg width="100%" height={HEIGHT} viewBox={`0 0 ${WIDTH} ${HEIGHT}`} preserveAspectRatio="none">
          <Polygon points={`1,${HEIGHT} ${line} ${WIDTH - 1},${HEIGHT}`} fill={COLORS.briar} />
          <Polyline points={line} fill="none" stroke={COLORS.accent} strokeWidth={2} />
        </Svg>
        <View className="flex-row justify-between gap-2">
          <Caption>{date}</Caption>
          <Caption>{t("sessions.quick.now")}</Caption>
        </View>
      </View>
    </Section>
  );
};
