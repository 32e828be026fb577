import { useEffect, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { BackHandler, Keyboard, Platform, ScrollView, View } from "react-native";
import { useAnnouncement } from "../../hooks/announcement";
import type { Question } from "../../hooks/feedback";
import { Button } from "../button/Button";
import { Type } from "../type/Type";

export type OpenQuestion<Answer> = Question<Answer> & { onAnswer: (answer: Answer | null) => void };

/** Drawn over the app, not as a native modal: iOS drops a modal that opens while another is closing. */
export const Dialog = ({
  title,
  message,
  choices,
  cancelLabel,
  onAnswer,
}: OpenQuestion<unknown>): ReactNode => {
  const { t } = useTranslation();

  useAnnouncement(title);
  useEffect(() => {
    Keyboard.dismiss();
    if (Platform.OS !== "android") return;
    const back = BackHandler.addEventListener("hardwareBackPress", () => {
      onAnswer(null);
      return true;
    });
    return () => back.remove();
  }, [onAnswer]);

  return (
    <View
      role="alertdialog"
      aria-modal
      aria-label={title}
      onAccessibilityEscape={() => onAnswer(null)}
      className="absolute inset-0 bg-scrim"
    >
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="grow justify-center px-4 py-16"
      >
        <View className="w-full max-w-[420px] gap-2 self-center border-2 border-line bg-panel p-4">
          <Type role="heading" size="large" strong>
            {title}
          </Type>
          {message !== undefined && <Type tone="muted">{message}</Type>}
          <View className="gap-2 pt-2">
            {choices.map(({ label, kind, answer }) => (
              <Button key={label} label={label} kind={kind} onPress={() => onAnswer(answer)} />
            ))}
            <Button label={cancelLabel ?? t("common.cancel")} onPress={() => onAnswer(null)} />
          </View>
        </View>
      </ScrollView>
    </View>
  );
};
