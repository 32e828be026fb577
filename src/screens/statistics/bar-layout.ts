export type Bar = { value: number; text: string; axis: string; spoken: string };

export const PLOT_HEIGHT = 150;
const LABEL_ROOM = 22;
/** The width of a character of the 14 px monospace labels. */
const CHARACTER = 8.4;
const FINGER_REACH = 24;
const LABEL_STEPS = [1, 2, 3, 6, 12];

type Label = { x: number; text: string };
type Layout = { bars: string; gaps: string; values: (Label & { y: number })[]; axis: Label[] };

const widthOf = (text: string): number => text.length * CHARACTER;

/** Paths and labels for a chart `width` wide. Where not every value fits above its bar, only the highest shows. */
export const layOutBars = (bars: readonly Bar[], width: number): Layout => {
  const slot = width / bars.length;
  const thickness = slot - Math.max(2, slot * 0.14);
  const peak = Math.max(1, ...bars.map((bar) => bar.value));
  const placed = bars.map((bar, index) => ({
    ...bar,
    centre: (index + 0.5) * slot,
    height: Math.max(2, (bar.value / peak) * (PLOT_HEIGHT - LABEL_ROOM)),
  }));
  const path = (some: typeof placed): string =>
    some
      .map(
        ({ centre, height }) =>
          `M${centre - thickness / 2} ${PLOT_HEIGHT}v${-height}h${thickness}v${height}z`,
      )
      .join("");
  const label = (centre: number, text: string): Label => ({
    text,
    x: Math.min(width - widthOf(text) / 2, Math.max(widthOf(text) / 2, centre)),
  });

  const filled = placed.filter((bar) => bar.value > 0);
  const labelled = filled.every((bar) => widthOf(bar.text) + CHARACTER * 0.75 < slot)
    ? filled
    : filled.filter((bar) => bar.value === peak).slice(0, 1);
  const widestAxis = Math.max(...bars.map((bar) => widthOf(bar.axis)));
  // The first label is pushed inwards where it is wider than its bar, so it needs half its width more.
  const step =
    LABEL_STEPS.find((each) => each * slot >= widestAxis + Math.max(0, widestAxis - slot) / 2 + CHARACTER) ??
    bars.length;

  return {
    bars: path(filled),
    gaps: path(placed.filter((bar) => bar.value === 0)),
    values: labelled.map((bar) => ({ ...label(bar.centre, bar.text), y: PLOT_HEIGHT - bar.height - 6 })),
    axis: placed.filter((_, index) => index % step === 0).map((bar) => label(bar.centre, bar.axis)),
  };
};

/** The bar with sessions that is nearest to a tap at `x`, if one is within a finger's reach. */
export const barAt = (bars: readonly Bar[], x: number, width: number): number | null => {
  const slot = width / bars.length;
  const distance = (index: number): number => Math.abs((index + 0.5) * slot - x);
  const [nearest] = bars
    .flatMap((bar, index) => (bar.value > 0 ? [index] : []))
    .sort((a, b) => distance(a) - distance(b));
  return nearest !== undefined && distance(nearest) <= Math.max(slot / 2, FINGER_REACH) ? nearest : null;
};
