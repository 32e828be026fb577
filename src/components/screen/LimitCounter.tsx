import type { ReactNode } from "react";
import { useEntitlement } from "../../hooks/subscription";
import { FREE_LIMIT } from "../../rules/limits";
import { Type } from "../type/Type";

type Props = { held: number | undefined };

/** "7/10", on the free tier only. */
export const LimitCounter = ({ held }: Props): ReactNode =>
  useEntitlement().data?.active === false &&
  held !== undefined && <Type size="fixed" tone="muted">{`${held}/${FREE_LIMIT}`}</Type>;
