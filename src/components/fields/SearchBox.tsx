import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { IconButton } from "../button/IconButton";
import { Input } from "./Input";

type Props = {
  label: string;
  placeholder?: string;
  value: string;
  autoFocus?: boolean;
  onChange: (query: string) => void;
};

export const SearchBox = ({ onChange, ...input }: Props): ReactNode => {
  const { t } = useTranslation();
  return (
    <View className="px-4 pb-3">
      <Input
        {...input}
        placeholder={input.placeholder ?? t("common.search")}
        enterKeyHint="search"
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={200}
        // An empty query lets the list get ready to be searched while the keyboard rises.
        onFocus={() => onChange(input.value)}
        onChangeText={onChange}
        trailing={
          input.value !== "" && (
            <IconButton icon="close" label={t("common.clearSearch")} onPress={() => onChange("")} />
          )
        }
      />
    </View>
  );
};
