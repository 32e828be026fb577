import { useEffect, useMemo, useRef, useState, type ReactNode } from "react";
import { View } from "react-native";
import { useAnnouncement } from "../../hooks/announcement";
import {
  failureText,
  FeedbackContext,
  ToastContext,
  type Feedback,
  type Question,
  type Toast,
} from "../../hooks/feedback";
import { Dialog, type OpenQuestion } from "./Dialog";

/** Long enough to read it and, where there is an Undo, to think again. */
const showingTime = ({ message, undo }: Toast): number => (undo ? 7000 : 1500) + message.length * 60;

type Props = { children: ReactNode };

export const FeedbackProvider = ({ children }: Props): ReactNode => {
  const [question, setQuestion] = useState<OpenQuestion<unknown> | null>(null);
  const [toast, setToast] = useState<Toast | null>(null);

  const cancelOpen = useRef<() => void>(null);

  useAnnouncement(toast?.message);
  useEffect(() => {
    if (!toast) return;
    const timeout = setTimeout(() => setToast(null), showingTime(toast));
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
          cancelOpen.current?.();
          cancelOpen.current = () => resolve(null);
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
