import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useFeedback } from "../../hooks/feedback";
import { useAmounts } from "../../hooks/format";
import { useUndoSession } from "../../hooks/sessions";
import type { SessionAnswers, SessionPlan } from "../../services/session-plan";
import type { SessionOutcome } from "../../services/sessions";
import type { Navigation } from "../../types/routes";

type Write = (answers: SessionAnswers) => Promise<SessionOutcome>;

/** Tries a write until each of its questions is answered, then offers Undo. Gives whether it was saved. */
export const useSaveSession = (): ((write: Write) => Promise<boolean>) => {
  const { t } = useTranslation();
  const navigation = useNavigation<Navigation>();
  const amounts = useAmounts();
  const { ask, toast } = useFeedback();
  const undoSession = useUndoSession();

  const answer = async ({ question, fields, stock }: SessionPlan): Promise<SessionAnswers | null> => {
    if (!stock) return null;
    if (question === "fromStock") {
      return ask<SessionAnswers>({
        title: t("sessions.fromStock.title"),
        message: t("sessions.fromStock.message"),
        choices: [
          { label: t("sessions.fromStock.yes"), answer: { fromStock: true }, kind: "primary" },
          { label: t("sessions.fromStock.no"), answer: { fromStock: false } },
        ],
      });
    }
    const choice = await ask({
      title: t("sessions.overdraw.title"),
      message: t("sessions.overdraw.message", {
        amount: amounts.weight(fields.amount),
        stock: amounts.weight(stock.available),
      }),
      choices: [
        { label: t("sessions.overdraw.confirm"), answer: "overdraw", kind: "primary" },
        { label: t("sessions.overdraw.addFirst"), answer: "addFirst" },
      ],
    });
    if (choice === "addFirst") navigation.navigate("StockEditor", { cardId: stock.card.id, action: "add" });
    return choice === "overdraw" ? { overdraw: true } : null;
  };

  const save = async (write: Write, answers: SessionAnswers): Promise<boolean> => {
    const outcome = await write(answers);
    const { undo, stock } = outcome;
    if (!undo) {
      const more = await answer(outcome);
      return more !== null && save(write, { ...answers, ...more });
    }
    const message = stock
      ? t("sessions.savedLeft", { stock: amounts.stock({ ...stock.card, stock: stock.leaves }) })
      : t("sessions.saved");
    toast({ message, undo: () => undoSession(undo) });
    return true;
  };
  return (write) => save(write, {});
};
