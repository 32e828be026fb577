import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ButtonRow } from "../../components/button/ButtonRow";
import { FilterButton } from "../../components/button/FilterButton";
import { CardPicker } from "../../components/pickers/CardPicker";
import type { PickerProps } from "../../components/pickers/PickerSheet";
import { PipePicker } from "../../components/pickers/PipePicker";
import { useCard } from "../../hooks/cards";
import { usePipe } from "../../hooks/pipes";
import type { HistoryFilter } from "../../services/history";

export type Chosen = Pick<HistoryFilter, "pipeId" | "cardId">;

type Props = { chosen: Chosen; onChange: (chosen: Chosen) => void };

export const HistoryFilters = ({ chosen, onChange }: Props): ReactNode => {
  const { t } = useTranslation();
  const [open, setOpen] = useState<keyof Chosen | null>(null);
  const pipe = usePipe(chosen.pipeId ?? null).data;
  const card = useCard(chosen.cardId ?? null).data;

  const pickerFor = (key: keyof Chosen, all: string): PickerProps => ({
    extras: [{ label: all, onPress: () => onChange({ ...chosen, [key]: undefined }) }],
    onPick: (id) => onChange({ ...chosen, [key]: id }),
    onClose: () => setOpen(null),
  });

  return (
    <>
      <ButtonRow>
        <FilterButton
          label={t("sessions.pipe")}
          chosen={chosen.pipeId && (pipe?.name ?? t("sessions.pipe"))}
          onPress={() => setOpen("pipeId")}
        />
        <FilterButton
          label={t("sessions.card")}
          chosen={chosen.cardId && (card?.name ?? t("sessions.card"))}
          onPress={() => setOpen("cardId")}
        />
      </ButtonRow>
      {open === "pipeId" && <PipePicker {...pickerFor("pipeId", t("sessions.allPipes"))} />}
      {open === "cardId" && (
        <CardPicker pipeId={chosen.pipeId ?? null} {...pickerFor("cardId", t("sessions.allCards"))} />
      )}
    </>
  );
};
