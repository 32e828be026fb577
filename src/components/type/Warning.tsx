import type { ReactNode } from "react";
import { useAnnouncement } from "../../hooks/announcement";
import { Type } from "./Type";

type Props = { children: string | null | undefined | false };

/** An error, which a screen reader speaks as it appears. */
export const Warning = ({ children }: Props): ReactNode => {
  useAnnouncement(children);
  return children ? (
    <Type role="alert" size="small" tone="warning">
      {children}
    </Type>
  ) : null;
};
