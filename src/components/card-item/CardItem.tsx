import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useClockValue } from "../../hooks/clock";
import { useAmounts } from "../../hooks/format";
import { isEarlyEstimate } from "../../rules/forecast";
import { isLow } from "../../rules/stock";
import type { CardRow } from "../../services/card-views";
import { Badge } from "../badge/Badge";
import { Tap } from "../tap/Tap";
import { Caption } from "../type/Caption";
import { Type } from "../type/Type";

export const cardTexts = (card: CardRow): (string | null)[] => [card.name, card.manufacturer];

type Props = { card: CardRow; onPress: (id: string) => void };

export const CardItem = memo(({ card, onPress }: Props): ReactNode => {
  const { t } = useTranslation();
  const amounts = useAmounts();
  const early = useClockValue((now) => isEarlyEstimate(card, now));
  return (
    <Tap testID="card" onPress={() => onPress(card.id)} className="mb-3 border-2 border-line p-3">
      <View className="flex-row flex-wrap gap-x-3">
        <Type strong numberOfLines={3} className="grow basis-[140px]">
          {card.name}
        </Type>
        <Type strong tone={isLow(card) ? "warning" : "text"}>
          {amounts.stock(card)}
        </Type>
      </View>
      <Caption numberOfLines={2}>{card.manufacturer}</Caption>
      <View className="flex-row items-center gap-2 pt-1.5">
        <View className="min-h-6 flex-1 flex-row flex-wrap items-center gap-x-2">
          <Type size="small">{amounts.forecast(card)}</Type>
          <Caption>{early && t("tobacco.early")}</Caption>
        </View>
        {isLow(card) && <Badge look="warning" text={t("tobacco.low")} />}
      </View>
    </Tap>
  );
});
