import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { Icon, type IconName } from "../icon/Icon";
import { Type } from "../type/Type";

type Props = { title: string; message: string; icon?: IconName; picture?: ReactNode; children?: ReactNode };

/** Says why there is nothing to show and what to do next. Its children are the buttons for that. */
export const Notice = ({ title, message, icon, picture, children }: Props): ReactNode => (
  <View className="w-full max-w-[400px] gap-3 self-center py-6">
    {picture}
    {icon && (
      <View className="self-center bg-panel p-6">
        <Icon name={icon} size={48} />
      </View>
    )}
    <Type size="large" strong role="heading" className="text-center uppercase">
      {title}
    </Type>
    <Type tone="muted" className="text-center">
      {message}
    </Type>
    <View className="gap-2 pt-2">{children}</View>
  </View>
);

/** A notice in the middle of an otherwise empty screen. */
export const FullNotice = (props: Props): ReactNode => (
  <ScrollView tabIndex={0} contentContainerClassName="grow justify-center px-4">
    <Notice {...props} />
  </ScrollView>
);
