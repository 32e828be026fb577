import type { ReactNode } from "react";
import { View } from "react-native";
import { Caption } from "../type/Caption";
import { Type } from "../type/Type";

type Props = { label: string; value: string | null | undefined | false };

/** A labelled value on a ruled line. Without a value there is no line. */
export const Fact = ({ label, value }: Props): ReactNode =>
  Boolean(value) && (
    <View accessible className="flex-row flex-wrap items-center gap-x-3 border-b border-briar py-3">
      <Caption>{label}</Caption>
      <Type className="grow text-right">{value}</Type>
    </View>
  );
