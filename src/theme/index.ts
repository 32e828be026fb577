export const COLORS = {
  ground: "#14100C",
  panel: "#241C14",
  briar: "#3A2C1D",
  line: "#7A6549",
  text: "#F3E7D3",
  muted: "#B9A58A",
  accent: "#F0A843",
  warning: "#FF8F70",
  scrim: "#000000B3",
} as const;

export const FONTS = { regular: "IBMPlexMono_400Regular", strong: "IBMPlexMono_600SemiBold" } as const;

export const GUTTER = 16;
/** On a tablet, content keeps to a column this wide. */
export const CONTENT_WIDTH = 680;
