import type { Conditions } from "../rules/drying";
import type { Instant } from "../rules/time";
import type { Coordinates } from "./phone";

export type Plan = "monthly" | "annual";
export type Product = { plan: Plan; price: string };
export type Entitlement = { active: boolean; plan: Plan | "none"; expiresAt: Instant | null };

/** The app store. A call answers "refused" when the user cancels it, and rejects when the store is out of reach. */
export type Billing = {
  getProducts: () => Promise<Product[] | "refused">;
  purchase: (plan: Plan) => Promise<Entitlement | "refused">;
  restore: () => Promise<Entitlement | "refused">;
  getEntitlement: () => Promise<Entitlement | "refused">;
};

export type Place = Coordinates | { city: string };

export type WeatherSource = { current: (place: Place) => Promise<Conditions> };

/** An event is only its name, so it cannot carry anything that the user typed. */
export type AnalyticsEvent =
  "pipe_added" | "card_added" | "session_logged" | "timer_started" | "drying_estimated" | "subscribed";

export type Analytics = { track: (event: AnalyticsEvent) => Promise<void> };
