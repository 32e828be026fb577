import type { ReactNode } from "react";
import { KeyboardAvoidingView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ButtonRow } from "../button/ButtonRow";
import { Warning } from "../type/Warning";

type Props = {
  header?: ReactNode;
  /** Buttons for the bar at the bottom, which stays above the keyboard. */
  actions?: ReactNode;
  failure?: string | null;
  /** The tab bar keeps clear of the home bar itself. */
  aboveTabs?: boolean;
  children: ReactNode;
};

const FILL = { flex: 1 };

export const Frame = ({ header, actions, failure, aboveTabs, children }: Props): ReactNode => {
  const { top, bottom, left, right } = useSafeAreaInsets();
  return (
    <View
      className="flex-1 bg-ground"
      style={{
        paddingTop: top,
        paddingBottom: aboveTabs ? 0 : bottom,
        paddingLeft: left,
        paddingRight: right,
      }}
    >
      <KeyboardAvoidingView behavior="padding" style={FILL}>
        <View className="w-full max-w-content flex-1 self-center">
          {header}
          <View className="flex-1">{children}</View>
          {Boolean(actions) && (
            <View className={`gap-2 border-t-2 px-4 ${aboveTabs ? "border-briar py-2" : "border-line py-3"}`}>
              <Warning>{failure}</Warning>
              <ButtonRow>{actions}</ButtonRow>
            </View>
          )}
        </View>
      </KeyboardAvoidingView>
    </View>
  );
};
