import { registerRootComponent } from "expo";
import { createElement } from "react";
import { App } from "./src/app/App";
import { phoneDevice } from "./src/device/expo";

// A store, weather or analytics adapter is handed in here: see docs/releasing.md.
const device = phoneDevice();

registerRootComponent(() => createElement(App, { device }));
