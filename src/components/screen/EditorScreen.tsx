import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../button/Button";
import { Body } from "./Body";
import { Screen } from "./Screen";

type Props = { title: string; form: { submit: () => void; failure: string | null }; children: ReactNode };

/** A form's screen, with Close and Save always in view. */
export const EditorScreen = ({ title, form, children }: Props): ReactNode => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const actions = (
    <>
      <Button label={t("common.close")} onPress={navigation.goBack} />
      <Button kind="primary" label={t("common.save")} onPress={form.submit} />
    </>
  );
  return (
    <Screen kind="editor" title={title} failure={form.failure} actions={actions}>
      <Body>{children}</Body>
    </Screen>
  );
};
