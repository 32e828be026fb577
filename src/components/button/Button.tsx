import type { ReactNode } from "react";
import type { ButtonKind } from "../../hooks/feedback";
import { Tap } from "../tap/Tap";
import { Type, type Tone } from "../type/Type";

const LOOKS: Record<ButtonKind, [string, Tone]> = {
  primary: ["grow-[4] border-accent bg-accent", "ground"],
  secondary: ["grow border-line", "text"],
  destructive: ["grow border-dashed border-warning", "warning"],
};

type Props = { label: string; kind?: ButtonKind; disabled?: boolean; onPress: () => void };

export const Button = ({ label, kind = "secondary", disabled, onPress }: Props): ReactNode => {
  const [box, tone] = LOOKS[kind];
  return (
    <Tap
      label={label}
      disabled={disabled}
      onPress={() => onPress()}
      className={`max-w-full justify-center border-2 px-3 py-2 ${box}`}
    >
      <Type strong tone={tone} className="text-center uppercase">
        {label}
      </Type>
    </Tap>
  );
};
