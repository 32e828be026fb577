import { registerRootComponent } from "expo";
import { useSyncExternalStore, type ReactNode } from "react";
import { App } from "../src/app/App";
import { appRun, controls } from "./controls";
import { Banners } from "./panel/Banners";
import { Panel } from "./panel/Panel";
import "./panel/page.css";
import { browserDevice } from "./stand-ins";

// The browser tests and the screen benchmark use the same controls as the panel.
Object.assign(globalThis, { briarwise: controls });

const DevPage = (): ReactNode => {
  const run = useSyncExternalStore(appRun.subscribe, appRun.get);
  return (
    <>
      <Panel />
      <main id="phone">{run !== null && <App key={run} device={browserDevice} />}</main>
      <Banners />
    </>
  );
};

registerRootComponent(DevPage);
