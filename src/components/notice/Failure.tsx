import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../button/Button";
import { Caption } from "../type/Caption";
import { FullNotice } from "./Notice";

type Props = { title: string; message: string; detail?: string; onRetry: () => void };

export const Failure = ({ detail, onRetry, ...notice }: Props): ReactNode => {
  const { t } = useTranslation();
  return (
    <FullNotice {...notice}>
      <Button kind="primary" label={t("common.retry")} onPress={onRetry} />
      <Caption className="pt-2 text-center">{detail}</Caption>
    </FullNotice>
  );
};
