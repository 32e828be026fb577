import { memo, type ReactNode } from "react";
import Svg, { G, Path } from "react-native-svg";
import DRAWINGS from "../../../assets/drawings/pipes.json";
import { nearestShape } from "../../rules/pipe-kinds";
import { COLORS } from "../../theme";

type Props = { shape: string | null; large?: boolean };

/** Our drawing of a shape, as big as its parent. */
export const PipeDrawing = memo(({ shape, large }: Props): ReactNode => {
  const { bowl, stem, detail } = DRAWINGS[nearestShape(shape)];
  return (
    <Svg width="100%" height="100%" viewBox="0 0 160 100" aria-hidden>
      <G stroke={COLORS.muted} strokeWidth={large ? 1.3 : 2.8} strokeLinejoin="round" strokeLinecap="round">
        <Path d={bowl} fill={COLORS.briar} />
        <Path d={stem} fill={COLORS.ground} />
        <Path d={detail} fill="none" strokeWidth={large ? 0.7 : 1.5} />
      </G>
    </Svg>
  );
});
