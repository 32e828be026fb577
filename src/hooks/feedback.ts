import { createContext } from "react";
import { t } from "../locales";
import { Refusal, type RefusalReason } from "../services/refusal";
import { useProvided } from "./collection";

export type ButtonKind = "primary" | "secondary" | "destructive";

export type Question<Answer> = {
  title: string;
  message?: string;
  choices: { label: string; answer: Answer; kind?: ButtonKind }[];
  cancelLabel?: string;
};

export type Toast = { message: string; undo?: () => Promise<unknown> };

export type Feedback = {
  /** Shows the dialog. Cancelling it answers null. */
  ask: <Answer>(question: Question<Answer>) => Promise<Answer | null>;
  /** Null takes the toast away. */
  toast: (toast: Toast | null) => void;
  /** Runs an action, and says so if it fails. */
  attempt: (action: () => unknown) => void;
};

export const FeedbackContext = createContext<Feedback | null>(null);
export const ToastContext = createContext<Toast | null>(null);

export const useFeedback = (): Feedback => useProvided(FeedbackContext);

export const refusalOf = (error: unknown): RefusalReason | null =>
  error instanceof Refusal ? error.reason : null;

export const failureText = (error: unknown): string => t(`errors.${refusalOf(error) ?? "failed"}`);
