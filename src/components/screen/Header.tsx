import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { IconButton } from "../button/IconButton";
import { Type } from "../type/Type";

/** About as many characters as a phone fits on one line at full size. */
const ONE_LINE = 22;

type Props = { title: string; aside?: ReactNode; tools?: ReactNode; onBack?: () => void };

export const Header = ({ title, aside, tools, onBack }: Props): ReactNode => {
  const { t } = useTranslation();
  const long = title.length > ONE_LINE;
  return (
    <View className={`min-h-16 flex-row items-center py-1 pr-1 ${onBack ? "pl-1" : "pl-4"}`}>
      {onBack && <IconButton icon="left" tone="text" label={t("common.back")} onPress={onBack} />}
      <View className="flex-1 flex-row flex-wrap items-center gap-x-2">
        <Type
          role="heading"
          size={long ? "longTitle" : "title"}
          strong
          className={`uppercase ${long ? "py-1 pr-3" : ""}`}
        >
          {title}
        </Type>
        {aside}
      </View>
      {tools}
    </View>
  );
};
