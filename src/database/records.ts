import type { cards, dryingEstimates, pipes, sessions, stockEntries } from "./tables";

export type Pipe = typeof pipes.$inferSelect;
export type Card = typeof cards.$inferSelect;
export type StockEntry = typeof stockEntries.$inferSelect;
export type Session = typeof sessions.$inferSelect;
export type DryingEstimate = typeof dryingEstimates.$inferSelect;
