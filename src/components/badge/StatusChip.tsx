import type { ReactNode } from "react";
import { useClockValue } from "../../hooks/clock";
import { chipText } from "../../locales/durations";
import { minutesUntilReady, pipeStatus, type Rest } from "../../rules/rotation";
import { Badge } from "./Badge";

const LOOKS = { ready: "filled", resting: "outlined", drying: "dashed" } as const;

type Props = { pipe: Rest };

export const StatusChip = ({ pipe }: Props): ReactNode => {
  const status = useClockValue((now) => pipeStatus(pipe, now));
  const minutes = useClockValue((now) => minutesUntilReady(pipe, now));
  return <Badge text={chipText(status, minutes)} look={LOOKS[status]} />;
};
