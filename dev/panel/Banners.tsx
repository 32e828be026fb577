import { useSyncExternalStore, type ReactNode } from "react";
import type { StockAlert } from "../../src/device";
import { shownAlerts, tappedAlert } from "../stand-ins/answers";

const dismiss = (alert: StockAlert): void =>
  shownAlerts.set(shownAlerts.get().filter((each) => each !== alert));

/** Notifications, shown on the page as a phone would show them. */
export const Banners = (): ReactNode => (
  <aside id="banners" aria-label="Notifications">
    {useSyncExternalStore(shownAlerts.subscribe, shownAlerts.get).map((alert, index) => (
      <p key={index}>
        <button
          onClick={() => {
            dismiss(alert);
            tappedAlert.set(alert.cardId);
          }}
        >
          <b>{alert.title}</b> {alert.body}
        </button>
        <button onClick={() => dismiss(alert)}>Dismiss</button>
      </p>
    ))}
  </aside>
);
