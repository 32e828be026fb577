import { useNavigation } from "@react-navigation/native";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Icon } from "../../components/icon/Icon";
import { Tap } from "../../components/tap/Tap";
import { Caption } from "../../components/type/Caption";
import { Type } from "../../components/type/Type";
import { useReinstateEntry, useRemoveEntry } from "../../hooks/cards";
import { useFeedback } from "../../hooks/feedback";
import { useAmounts, useDates } from "../../hooks/format";
import { dotted, nameOrDeleted } from "../../locales/amounts";
import { wallTimeOf } from "../../rules/time";
import type { LedgerLine } from "../../services/ledger-page";
import type { Navigation } from "../../types/routes";

const SIGNS = { session: "−", add: "+", set: "= ", opening: "= " };
const ROW = "flex-row items-center gap-2 border-b border-briar py-2";

type Props = { line: LedgerLine };

/** A line of the ledger. Tapping a session edits it, and tapping an entry offers to remove it. */
export const LedgerItem = memo(({ line }: Props): ReactNode => {
  const { t } = useTranslation();
  const navigation = useNavigation<Navigation>();
  const amounts = useAmounts();
  const dates = useDates();
  const { ask, attempt, toast } = useFeedback();
  const removeEntry = useRemoveEntry();
  const reinstateEntry = useReinstateEntry();

  const what = line.kind === "session" ? nameOrDeleted("pipe", line.pipeName) : t(`stock.kinds.${line.kind}`);
  const when = dates.dayAndTime(line.kind === "session" ? wallTimeOf(line) : dates.here(line.at));

  const offerRemoval = async (): Promise<void> => {
    const sure = await ask({
      title: t("stock.removeTitle"),
      message: t("stock.removeMessage", { entry: dotted(what, amounts.weight(line.amount), when) }),
      choices: [{ label: t("stock.remove"), answer: true, kind: "destructive" }],
    });
    if (!sure) return;
    const { entry, card } = await removeEntry(line.seq);
    toast({ message: t("stock.removed", { stock: amounts.stock(card) }), undo: () => reinstateEntry(entry) });
  };

  const content = (
    <View className="flex-1">
      <View className="flex-row flex-wrap gap-x-3">
        <Type strong={line.kind !== "session"} numberOfLines={2} className="grow basis-[140px]">
          {what}
        </Type>
        <Type
          tone={line.kind === "session" ? "text" : "accent"}
        >{`${SIGNS[line.kind]}${amounts.weight(line.amount)}`}</Type>
      </View>
      <View className="flex-row flex-wrap gap-x-3">
        <Caption>{when}</Caption>
        <Caption className="grow text-right">
          {line.balance !== null && t("stock.leaves", { stock: amounts.weight(line.balance) })}
        </Caption>
      </View>
    </View>
  );
  if (line.kind === "opening")
    return (
      <View testID="ledger-line" accessible className={`${ROW} pr-6`}>
        {content}
      </View>
    );
  return (
    <Tap
      testID="ledger-line"
      onPress={() =>
        line.kind === "session"
          ? navigation.navigate("SessionEditor", { id: line.id })
          : attempt(offerRemoval)
      }
      className={ROW}
    >
      {content}
      <Icon name={line.kind === "session" ? "right" : "close"} size={16} />
    </Tap>
  );
});
