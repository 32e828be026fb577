import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useDevice } from "../../hooks/collection";
import { useFeedback } from "../../hooks/feedback";
import { Button } from "../button/Button";
import { Warning } from "../type/Warning";

type Props = { message: string };

/** Says that a permission was refused, and leads to the system's settings. */
export const PermissionNote = ({ message }: Props): ReactNode => {
  const { t } = useTranslation();
  const { openSystemSettings } = useDevice();
  const { attempt } = useFeedback();
  return (
    <View className="gap-2">
      <Warning>{message}</Warning>
      <Button label={t("common.openSettings")} onPress={() => attempt(openSystemSettings)} />
    </View>
  );
};
