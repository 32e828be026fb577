import { useState, useSyncExternalStore, type ReactNode } from "react";
import { DAY, HOUR } from "../../src/rules/time";
import { SIZES } from "../collections/generated";
import { SAMPLE } from "../collections/sample";
import { controls } from "../controls";
import { ANSWERS, answers, heard, type StandIn } from "../stand-ins/answers";
import { PURCHASE_STATES } from "../stand-ins/billing";
import { movableClock } from "../stand-ins/clock";

const ACTIONS: Record<string, Record<string, () => unknown>> = {
  "Replace the collection": {
    Sample: () => controls.enter(SAMPLE),
    "3,000 sessions": () => controls.generate(SIZES.usual),
    "30,000 sessions": () => controls.generate(SIZES.large),
    Reset: controls.reset,
  },
  "Move the clock": {
    "+1 hour": () => controls.moveClock(HOUR),
    "+1 day": () => controls.moveClock(DAY),
    "+30 days": () => controls.moveClock(30 * DAY),
    "Real time": () => controls.answer({ clockOffset: 0 }),
  },
  "The store’s record": Object.fromEntries(
    PURCHASE_STATES.map((state) => [state, () => controls.setPurchase(state)]),
  ),
};

const Controls = (): ReactNode => {
  const current = useSyncExternalStore(answers.subscribe, answers.get);
  const log = useSyncExternalStore(heard.subscribe, heard.get);
  return (
    <div>
      {Object.entries(ACTIONS).map(([title, actions]) => (
        <fieldset key={title}>
          <legend>{title}</legend>
          {Object.entries(actions).map(([label, action]) => (
            <button key={label} onClick={() => void action()}>
              {label}
            </button>
          ))}
        </fieldset>
      ))}
      <p>The app’s time is {new Date(movableClock.now()).toLocaleString()}.</p>
      {(Object.keys(ANSWERS) as StandIn[]).map((standIn) => (
        <label key={standIn}>
          {standIn}
          <select
            value={current[standIn]}
            onChange={({ target }) => controls.answer({ [standIn]: target.value })}
          >
            {ANSWERS[standIn].map((answer) => (
              <option key={answer}>{answer}</option>
            ))}
          </select>
        </label>
      ))}
      <p>Last heard: {log.slice(-5).join(", ") || "nothing"}.</p>
    </div>
  );
};

export const Panel = (): ReactNode => {
  const [open, setOpen] = useState(false);
  return (
    <aside id="panel" aria-label="Dev panel">
      <button aria-expanded={open} onClick={() => setOpen(!open)}>
        Dev panel
      </button>
      {open && <Controls />}
    </aside>
  );
};
