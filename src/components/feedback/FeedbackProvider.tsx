import { useEffect, useMemo, useState, type ReactNode } from "react";
import { AccessibilityInfo, View } from "react-native";
import {
  failureText,
  FeedbackContext,
  ToastContext,
  type Feedback,
  type Question,
  type Toast,
} from "../../hooks/feedback";
import { Dialog, type OpenQuestion } from "./Dialog";

const TOAST_MS = 8000;

type Props = { children: ReactNode };

export const FeedbackProvider = ({ children }: Props): ReactNode => {
  const [question, setQuestion] = useState<OpenQuestion<unknown> | null>(null);
  const [toast, setToast] = useState<Toast | null>(null);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timeout = setTimeout(() => setToast(null), TOAST_MS);
    return () => clearTimeout(timeout);
  }, [toast]);

  const feedback = useMemo(
    (): Feedback => ({
      toast: setToast,
      ask: <Answer,>(asked: Question<Answer>) =>
        new Promise<Answer | null>((resolve) => {
          const onAnswer = (answer: unknown): void => {
            setQuestion(null);
            resolve(answer as Answer | null);
          };
          setQuestion({ ...asked, onAnswer });
        }),
      attempt: (action) => {
        const run = async (): Promise<unknown> => action();
        run().catch((error: unknown) => setToast({ message: failureText(error) }));
      },
    }),
    [],
  );

  return (
    <FeedbackContext value={feedback}>
      <View className="flex-1" aria-hidden={question !== null} collapsable={false}>
        <ToastContext value={toast}>{children}</ToastContext>
      </View>
      {question && <Dialog {...question} />}
    </FeedbackContext>
  );
};
