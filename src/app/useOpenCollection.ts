import { useEffect, useState } from "react";
import type { Device } from "../device";
import type { Collection } from "../services/collection";
import { openCollection } from "../services/open-collection";

type Opening = { collection?: Collection; error?: Error };

export const useOpenCollection = (device: Device): Opening & { retry: () => void } => {
  const [attempt, setAttempt] = useState(0);
  const [opening, setOpening] = useState<Opening>({});

  useEffect(() => {
    const opened = openCollection(device);
    opened.then(
      (collection) => setOpening({ collection }),
      (error: unknown) => setOpening({ error: error instanceof Error ? error : new Error(String(error)) }),
    );
    return () => {
      setOpening({});
      opened.then(({ database }) => database.close()).catch(() => undefined);
    };
  }, [device, attempt]);

  return { ...opening, retry: () => setAttempt(attempt + 1) };
};
