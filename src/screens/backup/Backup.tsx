import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Screen } from "../../components/screen/Screen";

export const Backup = (): ReactNode => <Screen title={useTranslation().t("backup.title")}>{null}</Screen>;
