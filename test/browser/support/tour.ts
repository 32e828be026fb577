import { SAMPLE } from "../../../dev/collections/sample";
import type { App } from "./app";
import { cameraPhoto } from "./photos";

const LONG_PIPE = "Sherlock Holmes Baskerville Rusticated Silvermounted P-Lip 9";
const LONG_CARD = "Jahrestabakweihnachtsmischung Small Batch Limited Edition Reserve 2019";

const COLLECTION = {
  pipes: [
    ...SAMPLE.pipes,
    { name: LONG_PIPE, maker: "Kapp & Peterson of Grafton Street, Dublin", restHours: 2000 },
  ],
  cards: [...SAMPLE.cards, { name: LONG_CARD, manufacturer: "Kohlhase, Kopp und Co.", grams: 123_456.7 }],
  history: [
    ...SAMPLE.history,
    { pipe: LONG_PIPE, card: LONG_CARD, hoursAgo: 1, notes: "Long notes. ".repeat(40) },
  ],
};

type Stop = [name: string, reach: (app: App, page) => Promise<unknown>];

const taps =
  (...names: (string | RegExp)[]) =>
  async (app: App) => {
    for (const name of names) await app.tap(name);
  };
const then =
  (...steps: Stop[1][]) =>
  async (app: App, page) => {
    for (const step of steps) await step(app, page);
  };
const tab = (name: string) => (app: App) => app.tab(name);
const choose = (name: string) => (app: App) => app.choose(name);
const fill = (name: string | RegExp, text: string) => (app: App) => app.fill(name, text);
const addPhotos = async (app: App, page) => {
  await app.pickFiles("Choose from library", [
    await cameraPhoto(page, "sienna"),
    await cameraPhoto(page, "tan"),
  ]);
  await app.find("button", "Photo 2 of 2").waitFor();
};

/** Every screen: empty, full, with long names and with errors. Each stop starts where the last one ended. */
export const TOUR: Stop[] = [
  ["age gate", taps()],
  ["pipes empty", taps("I am 18 or older")],
  ["pipe editor errors", taps("Add your first pipe", "Save")],
  ["shapes", taps(/^Shape:/)],
  ["tobacco empty", then(taps("Close", "Close"), tab("Tobacco"))],
  ["card editor errors", taps("Add custom", "Save")],
  ["sessions empty", then(taps("Close"), tab("Sessions"))],
  ["session editor errors", taps("Log session", "Save")],
  ["card picker empty", taps(/^Tobacco:/)],
  ["statistics empty", then(taps("Close", "Close"), tab("Statistics"))],
  ["pipes", (app) => app.dev("enter", COLLECTION)],
  ["pipe search", then(taps("Search pipes"), fill("Search pipes", "sher"))],
  ["pipe detail", taps(/^Sherlock/)],
  ["drying question", taps("Mark as drying")],
  ["pipe editor", then(taps("Cancel", "Edit", "Add photo"), addPhotos)],
  ["pipe photos", taps("Save")],
  ["photo viewer", taps("Photo 1 of 2")],
  ["session editor", taps("Close", "Log session")],
  ["pipe picker", taps(/^Pipe:/)],
  ["card picker", taps("Close", /^Tobacco:/)],
  ["start", taps("Close", /^Start:/)],
  ["saved", taps("Done", "Save")],
  ["timer", taps("Puff timer", "Start", "Puff")],
  ["tobacco", then(taps("Back", "Back"), tab("Tobacco"))],
  ["card detail", then(taps("Search tobacco"), fill("Search tobacco", "jahres"), taps(/^Jahres/))],
  ["add stock", taps("Add stock")],
  ["card editor", taps("Close", "Edit")],
  ["delete question", taps("Delete tobacco")],
  ["drying", taps("Cancel", "Close", "Drying", "Use my location", "Estimate")],
  ["catalog", taps("Back", "Back", "Close search", "Catalog")],
  ["catalog entry", then(fill("Search the catalog", "peterson nightcap"), taps(/^Nightcap/))],
  ["sessions", then(taps("Back", "Back"), tab("Sessions"))],
  ["edit session", (app) => app.rows("session").nth(1).click()],
  ["statistics week", then(taps("Close"), tab("Statistics"))],
  ["statistics day", choose("Day")],
  ["statistics month", then(choose("Month"), taps("Earlier period"), choose("Weight"))],
  ["statistics year", choose("Year")],
  ["bar sessions", (app) => app.find("button", /^Bar chart/).click({ position: { x: 10, y: 100 } })],
  ["settings", taps("Back", "Settings")],
  ["defaults", taps(/^Bowl size/)],
  ["paywall", taps("Close", "See plans")],
  ["backup", taps("Close", "Backup and restore")],
  ["spreadsheets", taps("Back", "Spreadsheets")],
];
