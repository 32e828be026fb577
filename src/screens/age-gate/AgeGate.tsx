import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "../../components/button/Button";
import { HealthNotice } from "../../components/health-notice/HealthNotice";
import { FullNotice } from "../../components/notice/Notice";
import { PipeEmblem } from "../../components/pipe-picture/PipeEmblem";
import { Frame } from "../../components/screen/Frame";
import { Caption } from "../../components/type/Caption";
import { Warning } from "../../components/type/Warning";
import { useDevice } from "../../hooks/collection";
import { failureText } from "../../hooks/feedback";
import { useUpdateSettings } from "../../hooks/settings";

export const AgeGate = (): ReactNode => {
  const { t } = useTranslation();
  const { clock } = useDevice();
  const updateSettings = useUpdateSettings();
  const [declined, setDeclined] = useState(false);
  const [failure, setFailure] = useState<string | null>(null);

  const confirm = (): void => {
    try {
      updateSettings({ ageConfirmedAt: clock.now() });
    } catch (error) {
      setFailure(failureText(error));
    }
  };

  return (
    <Frame>
      {declined ? (
        <FullNotice title={t("ageGate.blockedTitle")} message={t("ageGate.blockedMessage")} />
      ) : (
        <FullNotice
          picture={<PipeEmblem shape="bent" />}
          title={t("common.appName")}
          message={t("ageGate.tagline")}
        >
          <HealthNotice />
          <View className="gap-3 pt-4">
            <Warning>{failure}</Warning>
            <Button kind="primary" label={t("ageGate.confirm")} onPress={confirm} />
            <Caption className="text-center">{t("ageGate.legalAge")}</Caption>
            <Button label={t("ageGate.decline")} onPress={() => setDeclined(true)} />
          </View>
        </FullNotice>
      )}
    </Frame>
  );
};
