import { useMemo } from "react";
import { useDevice } from "../../hooks/collection";
import { t } from "../../locales";
import { BACKUP_MAX } from "../../validation/backup";

type Figures = {
  number: (value: number) => string;
  fileSize: (bytes: number) => string;
  /** The sentence that states what a backup may hold. */
  limits: string;
};

const figuresFor = (tag: string): Figures => {
  const format = new Intl.NumberFormat(tag, { maximumFractionDigits: 1 });
  const number = (value: number): string => format.format(value);
  const fileSize = (bytes: number): string => {
    if (bytes >= 1e9) return t("backup.sizes.GB", { amount: number(bytes / 1e9) });
    if (bytes >= 1e6) return t("backup.sizes.MB", { amount: number(bytes / 1e6) });
    return t("backup.sizes.kB", { amount: number(Math.ceil(bytes / 1e3)) });
  };
  const limits = t("backup.limits", {
    size: fileSize(BACKUP_MAX.bytes),
    records: number(BACKUP_MAX.records),
    photos: number(BACKUP_MAX.photos),
    photoSize: fileSize(BACKUP_MAX.photoBytes),
  });
  return { number, fileSize, limits };
};

export const useFigures = (): Figures => {
  const { tag } = useDevice().locale;
  return useMemo(() => figuresFor(tag), [tag]);
};
