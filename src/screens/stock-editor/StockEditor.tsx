import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AmountField } from "../../components/fields/AmountField";
import { PendingScreen } from "../../components/notice/Pending";
import { EditorScreen } from "../../components/screen/EditorScreen";
import { Type } from "../../components/type/Type";
import type { Card } from "../../database/records";
import { useCardAsOpened, useChangeStock, useRemoveEntry } from "../../hooks/cards";
import { useEditor } from "../../hooks/editor";
import { useFeedback } from "../../hooks/feedback";
import { useAmounts, useDecimalMark } from "../../hooks/format";
import { useSettings } from "../../hooks/settings";
import type { ScreenProps } from "../../types/routes";
import { stockForm, stockValues, type StockAction } from "../../validation/stock-form";

type FormProps = { card: Card; action: StockAction };

const StockForm = ({ card, action }: FormProps): ReactNode => {
  const { t } = useTranslation();
  const mark = useDecimalMark();
  const amounts = useAmounts();
  const { unit } = useSettings();
  const { toast } = useFeedback();
  const changeStock = useChangeStock();
  const removeEntry = useRemoveEntry();
  const size = card.packageSize;

  const form = useEditor({
    schema: stockForm(action, mark),
    values: stockValues(action, card, unit, mark),
    refusals: { tooMuchStock: "quantity" },
    save: async ({ quantity }, finish) => {
      const changed = await changeStock(card.id, action, quantity);
      toast({
        message: t("stock.changed", { stock: amounts.stock(changed.card) }),
        undo: () => removeEntry(changed.entry.seq),
      });
      finish();
    },
  });

  return (
    <EditorScreen title={t(`stock.kinds.${action}`)} form={form}>
      <Type size="large" strong>
        {card.name}
      </Type>
      <Type tone="muted">{t(`stock.explain.${action}`, { stock: amounts.stock(card) })}</Type>
      <AmountField
        control={form.control}
        name="quantity"
        label={t("stock.quantity")}
        hint={size !== null && t("stock.packageSizeOf", { size: amounts.weight(size) })}
        count={size === null ? null : { label: t("stock.modes.package"), size, step: 1 }}
      />
    </EditorScreen>
  );
};

export const StockEditor = ({ route }: ScreenProps<"StockEditor">): ReactNode => {
  const { t } = useTranslation();
  const { cardId, action } = route.params;
  const card = useCardAsOpened(cardId);
  return card.data ? (
    <StockForm card={card.data} action={action} />
  ) : (
    <PendingScreen title={t(`stock.kinds.${action}`)} reading={card} />
  );
};
