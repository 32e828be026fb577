import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useAmounts } from "../../hooks/format";
import { dotted, nameOrDeleted } from "../../locales/amounts";
import type { Ranked } from "../../services/ranking";
import type { Navigation } from "../../types/routes";
import { Section } from "../section/Section";
import { Tap } from "../tap/Tap";
import { Caption } from "../type/Caption";
import { Type } from "../type/Type";

const DETAIL = { pipe: "PipeDetail", card: "CardDetail" } as const;

type Props = {
  title: string;
  subject: keyof typeof DETAIL;
  entries: readonly Ranked[];
  /** What the length of an entry's bar shows. */
  by: "sessions" | "rating";
  /** What is written after its count of sessions. */
  beside: "used" | "rating";
};

/** A top list of pipes or tobaccos. Tapping an entry opens it. */
export const Ranking = ({ title, subject, entries, by, beside }: Props): ReactNode => {
  const { t } = useTranslation();
  const amounts = useAmounts();
  const navigation = useNavigation<Navigation>();
  const [first] = entries;
  if (!first) return null;

  const describe = ({ sessions, used, rating }: Ranked): string =>
    beside === "used"
      ? dotted(String(sessions), amounts.weight(used))
      : dotted(
          t("units.sessions", { count: sessions }),
          rating !== null && t("sessions.rated", { rating: amounts.number(rating) }),
        );
  const full = by === "rating" ? 5 : first.sessions;
  return (
    <Section title={title}>
      {entries.map((entry, place) => {
        const { id } = entry;
        const content = (
          <>
            <View className="flex-row flex-wrap items-center gap-x-3">
              <Type tone={id === null ? "muted" : "text"}>{nameOrDeleted(subject, entry.name)}</Type>
              <Caption className="grow text-right">{describe(entry)}</Caption>
            </View>
            <View className="h-1.5 bg-accent" style={{ width: `${((entry[by] ?? 0) / full) * 100}%` }} />
          </>
        );
        return id === null ? (
          <View key={place} className="gap-1 py-2">
            {content}
          </View>
        ) : (
          <Tap
            key={place}
            onPress={() => navigation.navigate(DETAIL[subject], { id })}
            className="gap-1 py-2"
          >
            {content}
          </Tap>
        );
      })}
    </Section>
  );
};
