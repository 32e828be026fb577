import { QueryClientProvider } from "@tanstack/react-query";
import { useEffect, type ReactNode } from "react";
import { FeedbackProvider } from "../components/feedback/FeedbackProvider";
import { CollectionContext } from "../hooks/collection";
import { useSettings } from "../hooks/settings";
import { useTimerReminders } from "../hooks/timer";
import { AgeGate } from "../screens/age-gate/AgeGate";
import type { Collection } from "../services/collection";
import { checkEntitlement } from "../services/subscription";
import { Navigator } from "./Navigator";
import { useLiveQueries } from "./useLiveQueries";

const Gated = (): ReactNode => {
  useTimerReminders();
  return useSettings().ageConfirmedAt === null ? <AgeGate /> : <Navigator />;
};

type Props = { collection: Collection };

/** The app once its collection is open. */
export const OpenApp = ({ collection }: Props): ReactNode => {
  useEffect(() => {
    const check = (): void => void checkEntitlement(collection).catch(() => undefined);
    check();
    return collection.device.clock.onJump(check);
  }, [collection]);

  return (
    <CollectionContext value={collection}>
      <QueryClientProvider client={useLiveQueries(collection)}>
        <FeedbackProvider>
          <Gated />
        </FeedbackProvider>
      </QueryClientProvider>
    </CollectionContext>
  );
};
