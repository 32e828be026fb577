import { memo, type ReactNode } from "react";
import type { PipeRow } from "../../services/pipe-views";
import { Tap } from "../tap/Tap";
import { PipeSummary } from "./PipeSummary";

export const pipeTexts = (pipe: PipeRow): (string | null)[] => [pipe.name, pipe.maker, pipe.shape];

type Props = { pipe: PipeRow; onPress: (id: string) => void };

export const PipeItem = memo(({ pipe, onPress }: Props): ReactNode => (
  <Tap testID="pipe" onPress={() => onPress(pipe.id)} className="mb-3 border-2 border-line p-3">
    <PipeSummary pipe={pipe} />
  </Tap>
));
