import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { IconButton } from "../button/IconButton";
import { Type } from "../type/Type";

type Props = { title: string; aside?: ReactNode; tools?: ReactNode; onBack?: () => void };

export const Header = ({ title, aside, tools, onBack }: Props): ReactNode => {
  const { t } = useTranslation();
  return (
    <View className={`min-h-16 flex-row items-center py-1 pr-1 ${onBack ? "pl-1" : "pl-4"}`}>
      {onBack && <IconButton icon="left" tone="text" label={t("common.back")} onPress={onBack} />}
      <View className="flex-1 flex-row flex-wrap items-center gap-x-2">
        <Type role="heading" size="title" strong numberOfLines={2} className="uppercase">
          {title}
        </Type>
        {aside}
      </View>
      {tools}
    </View>
  );
};
