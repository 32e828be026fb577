import { memo, useEffect, useMemo, type ReactNode } from "react";
import { useController, useWatch, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { AmountField } from "../../components/fields/AmountField";
import { CardSelect } from "../../components/pickers/CardSelect";
import { useAmounts, useDecimalMark } from "../../hooks/format";
import { useSessionPreview } from "../../hooks/sessions";
import { useSettings } from "../../hooks/settings";
import { dotted } from "../../locales/amounts";
import type { SessionDraft } from "../../services/session-draft";
import type { SessionPlan } from "../../services/session-plan";
import type { Routes } from "../../types/routes";
import { sessionDrawForm, type SessionInput, type SessionValues } from "../../validation/session-form";
import { PipeSelect } from "./PipeSelect";
import { StartField } from "./StartField";

type Props = {
  control: Control<SessionValues, unknown, SessionInput>;
  draft: SessionDraft;
  request: Routes["SessionEditor"];
};

/** Pipe, tobacco, amount and start, with what they would do to the stock. */
export const DrawFields = memo(({ control, draft, request }: Props): ReactNode => {
  const { id = null, added } = request;
  const { t } = useTranslation();
  const mark = useDecimalMark();
  const amounts = useAmounts();
  const settings = useSettings();
  const pipeField = useController({ control, name: "pipeId" });
  const cardField = useController({ control, name: "cardId" });
  const { value: pipeId, onChange: pickPipe } = pipeField.field;
  const { value: cardId, onChange: pickCard } = cardField.field;
  useEffect(() => {
    if (added?.pipeId) pickPipe(added.pipeId);
    if (added?.cardId) pickCard(added.cardId);
  }, [added, pickPipe, pickCard]);

  const [portion, startedAt, minutes] = useWatch({ control, name: ["portion", "startedAt", "duration"] });
  const { shape } = useMemo(() => sessionDrawForm(mark), [mark]);
  const duration = shape.duration.safeParse(minutes).data ?? 0;
  const draw = {
    pipeId,
    cardId,
    startedAt,
    duration,
    portion: shape.portion.safeParse(portion).data ?? null,
  };
  const { pipe, card, plan } = useSessionPreview(id, draw).data ?? draft.preview;

  const effectText = ({ fields, stock }: SessionPlan): string =>
    dotted(
      portion.counted && amounts.weight(fields.amount),
      stock &&
        (stock.deducts
          ? t("sessions.leaves", { stock: amounts.weight(stock.leaves) })
          : t(`sessions.counted.${fields.countedIn ?? "weighing"}`)),
    );

  return (
    <>
      <PipeSelect
        pipe={pipe}
        editing={id !== null}
        error={pipeField.fieldState.error?.message}
        onPick={pickPipe}
      />
      <CardSelect
        card={card}
        pipeId={pipeId}
        pickFor="SessionEditor"
        placeholder={t(id === null ? "sessions.chooseCard" : "common.deleted.card")}
        error={cardField.fieldState.error?.message}
        onPick={pickCard}
      />
      <AmountField
        control={control}
        name="portion"
        label={t("sessions.amount")}
        hint={plan !== null && effectText(plan)}
        count={{ label: t("sessions.bowls"), size: pipe?.bowlSize ?? settings.bowlSize, step: 0.5 }}
      />
      <StartField control={control} logged={draft.logged} duration={duration} />
    </>
  );
});
