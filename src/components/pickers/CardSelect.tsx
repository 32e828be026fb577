import { useNavigation } from "@react-navigation/native";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { Card } from "../../database/records";
import { useAmounts } from "../../hooks/format";
import { useStartAdding } from "../../hooks/subscription";
import { dotted } from "../../locales/amounts";
import type { Navigation, Routes } from "../../types/routes";
import { Select } from "../fields/Select";
import { Caption } from "../type/Caption";
import { CardPicker } from "./CardPicker";

type Props = {
  card: Card | null | undefined;
  pipeId: string | null;
  placeholder: string;
  error: string | undefined;
  pickFor: Routes["CardEditor"]["pickFor"];
  onPick: (id: string) => void;
};

/** A form's tobacco. A missing one can be added from its picker without losing the form. */
export const CardSelect = ({ card, pipeId, pickFor, onPick, ...select }: Props): ReactNode => {
  const { t } = useTranslation();
  const navigation = useNavigation<Navigation>();
  const amounts = useAmounts();
  const startAdding = useStartAdding();
  const [open, setOpen] = useState(false);
  const extras = [
    { label: t("catalog.title"), onPress: () => navigation.navigate("Catalog", { pickFor }) },
    { label: t("tobacco.custom"), onPress: () => startAdding({ name: "CardEditor", params: { pickFor } }) },
  ];
  return (
    <>
      <Select {...select} label={t("sessions.card")} value={card?.name} onPress={() => setOpen(true)}>
        <Caption>{card && dotted(card.manufacturer, amounts.stock(card))}</Caption>
      </Select>
      {open && <CardPicker pipeId={pipeId} extras={extras} onPick={onPick} onClose={() => setOpen(false)} />}
    </>
  );
};
