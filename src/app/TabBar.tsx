import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Platform, View } from "react-native";
import { Icon } from "../components/icon/Icon";
import { Tap } from "../components/tap/Tap";
import { Type } from "../components/type/Type";
import type { TabRoutes } from "../types/routes";
import { TimerStrip } from "./TimerStrip";

const TABS = {
  Pipes: { icon: "pipe", title: "pipes.title" },
  Tobacco: { icon: "tin", title: "tobacco.title" },
  Sessions: { icon: "ledger", title: "sessions.title" },
  Statistics: { icon: "bars", title: "statistics.title" },
} as const;

/** iOS has no trait for a tab. */
const TAB_ROLE = Platform.OS === "ios" ? "button" : "tab";

export const TabBar = ({ state, navigation, insets }: BottomTabBarProps): ReactNode => {
  const { t } = useTranslation();
  return (
    <View
      className="bg-ground"
      style={{ paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right }}
    >
      <TimerStrip onPress={() => navigation.navigate("PuffTimer", {})} />
      <View role="tablist" className="flex-row border-t-2 border-line">
        {state.routes.map(({ key, name }, index) => {
          const { icon, title } = TABS[name as keyof TabRoutes];
          const selected = index === state.index;
          const tone = selected ? "accent" : "muted";
          return (
            <Tap
              key={key}
              role={TAB_ROLE}
              label={t(title)}
              aria-selected={selected}
              onPress={() => navigation.navigate(name)}
              className="grow items-center gap-0.5 px-1 py-1.5"
            >
              <Icon name={icon} tone={tone} />
              <Type size="fixed" tone={tone} strong={selected}>
                {t(title)}
              </Type>
            </Tap>
          );
        })}
      </View>
    </View>
  );
};
