import { GRAM } from "../../src/rules/weight";
import type { Script } from "./scripted";

const HABITS = [
  { pipe: "System 303", card: "Nightcap", rating: 5, minutes: 55 },
  { pipe: "Roma 111", card: "Full Virginia Flake", rating: 4, minutes: 70 },
  { pipe: "Dublin 140", card: "Navy Flake", rating: 4, minutes: 45 },
  { pipe: "Legend", card: "1-Q", minutes: 30 },
  { pipe: "Zeppelin", card: "Navy Flake", rating: 3, minutes: 35 },
  { pipe: "System 303", card: "Navy Flake", rating: 3, minutes: 50 },
  { pipe: "Roma 111", card: "Nightcap", rating: 4, minutes: 60 },
];

const NOTES = [
  "On the porch, no relights.",
  "Dried it for an hour first. Much sweeter.",
  "Packed too tight.",
  "With a café crème.",
];

const evenings = Array.from({ length: 10 }, () => HABITS)
  .flat()
  .map((habit, index) => ({
    ...habit,
    hoursAgo: 30 + index * 29 + (index % 3),
    notes: NOTES[(index % 20) / 5],
  }));

/** A few months of a modest collection, inside the free limits. */
export const SAMPLE: Script = {
  pipes: [
    {
      name: "System 303",
      maker: "Peterson",
      shape: "Bent Apple",
      lengthMm: 131,
      weightG: 52,
      chamberMm: 19.5,
      bowlDepthMm: 36,
      notes: "Kept for English blends.",
    },
    {
      name: "Roma 111",
      maker: "Savinelli",
      shape: "Billiard",
      filter: "6mm",
      lengthMm: 148,
      chamberMm: 20,
      bowlDepthMm: 42,
    },
    { name: "Dublin 140", maker: "Stanwell", shape: "Dublin", filter: "9mm", chamberMm: 19, bowlDepthMm: 40 },
    {
      name: "Legend",
      maker: "Missouri Meerschaum",
      shape: "Cob",
      material: "Corn Cob",
      restHours: 12,
      bowlSize: 2 * GRAM,
      dryingHours: 24,
    },
    { name: "Zeppelin", maker: "Vauen", shape: "Freehand", filter: "9mm" },
    { name: "Shell Briar 4104", maker: "Dunhill", shape: "Bulldog", restHours: 48 },
    {
      name: "Gourd Calabash",
      shape: "Calabash",
      material: "Meerschaum",
      inRotation: false,
      notes: "On the mantelpiece.",
    },
  ],
  cards: [
    { name: "Full Virginia Flake", manufacturer: "Samuel Gawith", cut: "Flake", moisture: 5, grams: 39 },
    { name: "Nightcap", manufacturer: "Peterson", cut: "Ribbon", strength: 5, grams: 50 },
    {
      name: "Navy Flake",
      manufacturer: "Mac Baren",
      cut: "Flake",
      strength: 2,
      stockMode: "package",
      quantity: { packages: 4 },
    },
    {
      name: "Old Gowrie",
      manufacturer: "Rattray’s",
      cut: "Broken Flake",
      grams: 100,
      packageSize: 100 * GRAM,
      notes: "Cellared for next winter.",
    },
    { name: "1-Q", manufacturer: "Lane Limited", cut: "Ribbon", strength: 1, moisture: 4, grams: 20 },
  ],
  history: [
    ...evenings,
    { card: "Nightcap", hoursAgo: 600, packages: 1 },
    { pipe: "Shell Briar 4104", card: "Navy Flake", hoursAgo: 220, minutes: 40, rating: 5 },
    { pipe: "Dublin 140", card: "Navy Flake", hoursAgo: 2, minutes: 45, rating: 4 },
  ],
};
