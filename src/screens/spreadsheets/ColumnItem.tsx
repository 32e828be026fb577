import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Icon } from "../../components/icon/Icon";
import { Tap } from "../../components/tap/Tap";
import { Caption } from "../../components/type/Caption";
import { Type } from "../../components/type/Type";
import type { Target } from "../../spreadsheets/fields";

type Props = { header: string; example: string; target: Target; onPress: () => void };

/** A column of the file, its first value, and where it goes. */
export const ColumnItem = ({ header, example, target, onPress }: Props): ReactNode => {
  const goesTo = useTranslation().t(`spreadsheets.targets.${target}`);
  return (
    <Tap
      label={`${header}: ${goesTo}`}
      onPress={onPress}
      className="flex-row items-center gap-2 border-b border-briar py-2"
    >
      <View className="flex-1">
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
          <Type>{header}</Type>
          <Type size="small" tone={target === "extra" || target === "omitted" ? "muted" : "accent"}>
            {`→ ${goesTo}`}
          </Type>
        </View>
        <Caption numberOfLines={1}>{example}</Caption>
      </View>
      <Icon name="right" size={16} />
    </Tap>
  );
};
