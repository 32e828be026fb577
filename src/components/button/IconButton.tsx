import type { ReactNode } from "react";
import { Icon, type IconName } from "../icon/Icon";
import { Tap } from "../tap/Tap";
import type { Tone } from "../type/Type";

type Props = {
  icon: IconName;
  label: string;
  tone?: Tone;
  boxed?: boolean;
  disabled?: boolean;
  onPress: () => void;
};

export const IconButton = ({ icon, tone, boxed, onPress, ...rest }: Props): ReactNode => (
  <Tap
    {...rest}
    onPress={() => onPress()}
    className={`items-center justify-center ${boxed ? "border-2 border-line" : ""}`}
  >
    <Icon name={icon} tone={tone} />
  </Tap>
);
