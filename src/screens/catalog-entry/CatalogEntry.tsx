import { Image } from "expo-image";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { BlendFacts } from "../../components/blend-facts/BlendFacts";
import { Button } from "../../components/button/Button";
import { Body } from "../../components/screen/Body";
import { Screen } from "../../components/screen/Screen";
import { Fact } from "../../components/section/Fact";
import { Caption } from "../../components/type/Caption";
import { Type } from "../../components/type/Type";
import { useHeldCardId } from "../../hooks/catalog";
import { useStartAdding } from "../../hooks/subscription";
import type { ScreenProps } from "../../types/routes";
import { CATALOG_PICTURES } from "./pictures";

const PICTURE = { width: "100%", aspectRatio: 12 / 7 } as const;

export const CatalogEntry = ({ route, navigation }: ScreenProps<"CatalogEntry">): ReactNode => {
  const { t } = useTranslation();
  const { entry, pickFor } = route.params;
  const heldId = useHeldCardId(entry).data;
  const startAdding = useStartAdding();

  const blend = { ...entry, catalogId: entry.id, name: entry.blend };
  const takeHeld = (id: string): void =>
    pickFor
      ? navigation.popTo(pickFor, { added: { cardId: id } }, { merge: true })
      : navigation.navigate("CardDetail", { id });
  const action = heldId ? (
    <Button
      kind="primary"
      label={t(pickFor ? "catalog.useCard" : "catalog.openCard")}
      onPress={() => takeHeld(heldId)}
    />
  ) : (
    <Button
      kind="primary"
      label={t("catalog.add")}
      onPress={() => startAdding({ name: "CardEditor", params: { blend, pickFor } })}
    />
  );

  return (
    <Screen title={entry.blend} actions={action}>
      <Body>
        <View className="gap-1">
          <Image source={CATALOG_PICTURES[entry.photoAsset]} accessibilityLabel="" style={PICTURE} />
          <Caption>{t("catalog.illustration")}</Caption>
        </View>
        {Boolean(heldId) && <Type tone="accent">{t("catalog.held")}</Type>}
        <View>
          <Fact label={t("catalog.blend")} value={entry.blend} />
          <BlendFacts blend={entry} />
        </View>
        <Caption>{t("catalog.typical")}</Caption>
      </Body>
    </Screen>
  );
};
