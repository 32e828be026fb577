import { useEffect, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { Reading } from "../../hooks/queries";
import { Screen } from "../screen/Screen";
import { Spinner } from "../spinner/Spinner";
import { Failure } from "./Failure";
import { FullNotice } from "./Notice";

/** Most reads end sooner than this, and a spinner would only flash. */
const SPINNER_DELAY = 400;

/** The database's own words, without the query that Drizzle wraps them in. */
const rootCause = (error: Error): string =>
  error.cause instanceof Error ? rootCause(error.cause) : error.message;

type Props = { reading: Reading<unknown> };

/** What stands in for data that is not there: a spinner, the error with Retry, or word that it was deleted. */
export const Pending = ({ reading }: Props): ReactNode => {
  const { t } = useTranslation();
  const [slow, setSlow] = useState(false);
  useEffect(() => {
    const timeout = setTimeout(() => setSlow(true), SPINNER_DELAY);
    return () => clearTimeout(timeout);
  }, []);

  if (reading.error)
    return (
      <Failure
        title={t("errors.readTitle")}
        message={t("errors.untouched")}
        detail={rootCause(reading.error)}
        onRetry={reading.refetch}
      />
    );
  if (reading.data === null)
    return <FullNotice title={t("errors.deletedTitle")} message={t("errors.deletedMessage")} />;
  return slow && <Spinner label={t("common.loading")} className="p-8" />;
};

export const PendingScreen = ({ title, reading }: Props & { title: string }): ReactNode => (
  <Screen title={title}>
    <Pending reading={reading} />
  </Screen>
);
