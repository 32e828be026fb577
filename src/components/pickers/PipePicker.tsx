import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { usePipes } from "../../hooks/pipes";
import { PipeItem, pipeTexts } from "../pipe-item/PipeItem";
import { PickerSheet, type PickerProps } from "./PickerSheet";

export const PipePicker = (props: PickerProps): ReactNode => {
  const { t } = useTranslation();
  return (
    <PickerSheet
      {...props}
      words={{
        title: t("sessions.choosePipe"),
        search: t("pipes.search"),
        emptyTitle: t("pipes.emptyTitle"),
        emptyMessage: t("pipes.emptyMessage"),
      }}
      reading={usePipes()}
      texts={pipeTexts}
      row={(pipe, pick) => <PipeItem pipe={pipe} onPress={pick} />}
    />
  );
};
