import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "./Notice";

export const NoMatches = (): ReactNode => {
  const { t } = useTranslation();
  return <Notice title={t("common.noMatches")} message={t("common.noMatchesHint")} />;
};
