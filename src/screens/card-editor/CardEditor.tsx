import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { LevelField } from "../../components/fields/LevelField";
import { PickOrType } from "../../components/fields/PickOrType";
import { TextField } from "../../components/fields/TextField";
import { PendingScreen } from "../../components/notice/Pending";
import { RemoveRecord } from "../../components/remove-record/RemoveRecord";
import { EditorScreen } from "../../components/screen/EditorScreen";
import { Section } from "../../components/section/Section";
import { Caption } from "../../components/type/Caption";
import { useAddCard, useCardToEdit, useDeleteCard, useEditCard } from "../../hooks/cards";
import { useEditor } from "../../hooks/editor";
import { useFeedback } from "../../hooks/feedback";
import { useDecimalMark } from "../../hooks/format";
import { useSettings } from "../../hooks/settings";
import { CUTS } from "../../rules/tobacco-kinds";
import type { EditedCard } from "../../services/card-views";
import type { ScreenProps } from "../../types/routes";
import { cardForm, cardValues } from "../../validation/card-form";
import { changesTo } from "../../validation/fields";
import { StockFields } from "./StockFields";

type Props = ScreenProps<"CardEditor">;

const CardForm = ({
  title,
  card,
  route,
  navigation,
}: Props & { title: string; card: EditedCard | null }): ReactNode => {
  const { t } = useTranslation();
  const mark = useDecimalMark();
  const { unit } = useSettings();
  const { toast } = useFeedback();
  const addCard = useAddCard();
  const editCard = useEditCard();
  const deleteCard = useDeleteCard();
  const { pickFor, blend = null } = route.params;

  const form = useEditor({
    schema: cardForm(mark),
    values: cardValues(card ?? blend, unit, mark),
    save: async (input, finish) => {
      if (card) return editCard(card.id, changesTo({ ...card, quantity: null }, input)).then(() => finish());
      const added = { cardId: await addCard(input) };
      toast({ message: t("common.added", { name: input.name }) });
      finish(() => (pickFor ? navigation.popTo(pickFor, { added }, { merge: true }) : navigation.popToTop()));
    },
  });
  const { control } = form;

  return (
    <EditorScreen title={title} form={form}>
      <Caption>{(card ?? blend)?.catalogId && t("tobacco.fromCatalogHint")}</Caption>
      <TextField control={control} name="name" kind="name" label={t("tobacco.name")} />
      <TextField control={control} name="manufacturer" kind="name" label={t("tobacco.manufacturer")} />
      <Section title={t("stock.title")} />
      <StockFields form={form} runs={card?.runs} />
      <Section title={t("common.details")} />
      <PickOrType control={control} name="cut" label={t("tobacco.cut")} usual={CUTS} />
      <LevelField control={control} name="strength" />
      <LevelField control={control} name="moisture" />
      <TextField control={control} name="notes" kind="notes" label={t("common.notes")} />
      {card && (
        <RemoveRecord
          subject="tobacco"
          name={card.name}
          remove={() => deleteCard(card.id)}
          finish={form.finish}
        />
      )}
    </EditorScreen>
  );
};

export const CardEditor = (props: Props): ReactNode => {
  const { t } = useTranslation();
  const { id = null } = props.route.params;
  const card = useCardToEdit(id);
  const title = t(id === null ? "tobacco.add" : "tobacco.edit");
  if (id !== null && !card.data) return <PendingScreen title={title} reading={card} />;
  return <CardForm {...props} title={title} card={card.data ?? null} />;
};
