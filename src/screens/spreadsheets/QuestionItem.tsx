import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Choices } from "../../components/choices/Choices";
import { LinkRow } from "../../components/section/LinkRow";
import { Type } from "../../components/type/Type";
import { useAmounts } from "../../hooks/format";
import { TIN_SIZE, type Question } from "../../spreadsheets/questions";
import { TinSizeSheet } from "./TinSizeSheet";

type Props = { question: Question; answer: string | undefined; onAnswer: (answer: string) => void };

export const QuestionItem = ({ question: { id, text, options }, answer, onAnswer }: Props): ReactNode => {
  const { t } = useTranslation();
  const amounts = useAmounts();
  const [typing, setTyping] = useState(false);
  const typed = answer !== undefined && !options.some((option) => option.value === answer);
  return (
    <View className={`gap-2 border-2 bg-panel p-3 ${answer === undefined ? "border-accent" : "border-line"}`}>
      <Type>{text}</Type>
      <Choices label={text} options={options} value={answer ?? null} onChange={onAnswer} />
      {id === TIN_SIZE && (
        <LinkRow
          label={t("spreadsheets.anotherSize")}
          value={typed ? amounts.weight(Number(answer)) : undefined}
          onPress={() => setTyping(true)}
        />
      )}
      {typing && <TinSizeSheet onPick={(size) => onAnswer(String(size))} onClose={() => setTyping(false)} />}
    </View>
  );
};
