import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useCardChoices } from "../../hooks/cards";
import { CardItem, cardTexts } from "../card-item/CardItem";
import { PickerSheet, type PickerProps } from "./PickerSheet";

/** The tobaccos most smoked in `pipeId` come first. */
type Props = PickerProps & { pipeId: string | null };

export const CardPicker = ({ pipeId, ...props }: Props): ReactNode => {
  const { t } = useTranslation();
  return (
    <PickerSheet
      {...props}
      words={{
        title: t("sessions.chooseCard"),
        search: t("tobacco.search"),
        emptyTitle: t("tobacco.emptyTitle"),
        emptyMessage: t("tobacco.emptyMessage"),
      }}
      reading={useCardChoices(pipeId)}
      texts={cardTexts}
      row={(card, pick) => <CardItem card={card} onPress={pick} />}
    />
  );
};
