import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Screen } from "../../components/screen/Screen";

export const Spreadsheets = (): ReactNode => (
  <Screen title={useTranslation().t("spreadsheets.title")}>{null}</Screen>
);
