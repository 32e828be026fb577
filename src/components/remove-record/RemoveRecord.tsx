import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { Finish } from "../../hooks/editor";
import { useFeedback } from "../../hooks/feedback";
import type { Navigation } from "../../types/routes";
import { Button } from "../button/Button";

type Props = { subject: "pipes" | "tobacco"; name: string; remove: () => Promise<void>; finish: Finish };

/** Deletes a pipe or card after asking, then leaves both its editor and the detail screen under that. */
export const RemoveRecord = ({ subject, name, remove, finish }: Props): ReactNode => {
  const { t } = useTranslation();
  const navigation = useNavigation<Navigation>();
  const { ask, attempt } = useFeedback();

  const confirm = async (): Promise<void> => {
    const sure = await ask({
      title: t(`${subject}.deleteTitle`, { name }),
      message: t(`${subject}.deleteMessage`),
      choices: [{ label: t("common.delete"), answer: true, kind: "destructive" }],
    });
    if (!sure) return;
    await remove();
    finish(() => navigation.pop(2));
  };
  return <Button kind="destructive" label={t(`${subject}.delete`)} onPress={() => attempt(confirm)} />;
};
