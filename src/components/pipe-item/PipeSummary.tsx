import type { ReactNode } from "react";
import { View } from "react-native";
import { useDates } from "../../hooks/format";
import { dotted } from "../../locales/amounts";
import type { PipeRow } from "../../services/pipe-views";
import { StatusChip } from "../badge/StatusChip";
import { PipeThumbnail } from "../pipe-picture/PipeThumbnail";
import { Caption } from "../type/Caption";
import { Type } from "../type/Type";

type Props = { pipe: PipeRow };

export const PipeSummary = ({ pipe }: Props): ReactNode => {
  const dates = useDates();
  return (
    <View className="flex-row items-center gap-3">
      <PipeThumbnail photo={pipe.photo} shape={pipe.shape} />
      <View className="flex-1 gap-0.5">
        <Type strong numberOfLines={3}>
          {pipe.name}
        </Type>
        <Caption numberOfLines={3}>{dotted(pipe.maker, dates.standing(pipe))}</Caption>
        <StatusChip pipe={pipe} />
      </View>
    </View>
  );
};
