import type { ReactNode } from "react";
import { Icon } from "../icon/Icon";
import { Tap } from "../tap/Tap";
import { Type } from "../type/Type";

type Props = { label: string; chosen: string | undefined; onPress: () => void };

/** Opens the choices of one filter, and shows the one in force. */
export const FilterButton = ({ label, chosen, onPress }: Props): ReactNode => (
  <Tap
    label={chosen ? `${label}: ${chosen}` : label}
    onPress={onPress}
    className={`max-w-full grow flex-row items-center justify-between gap-1 border-2 px-2 ${chosen ? "border-accent" : "border-line"}`}
  >
    <Type size="small" strong={Boolean(chosen)} tone={chosen ? "accent" : "text"} numberOfLines={1}>
      {chosen ?? label}
    </Type>
    <Icon name="down" size={14} />
  </Tap>
);
