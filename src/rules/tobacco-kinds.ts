/** The trade's names for cuts, which the catalog uses too. */
export const CUTS = [
  "Ribbon",
  "Flake",
  "Broken Flake",
  "Ready Rubbed",
  "Coarse Cut",
  "Mixture",
  "Crumble Cake",
  "Coin",
  "Shag",
  "Plug",
  "Cube Cut",
  "Rope",
] as const;

/** The scale of strength, moisture and ratings. */
export const LEVELS = [1, 2, 3, 4, 5] as const;
export type Level = (typeof LEVELS)[number];
