import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { Paths } from "expo-file-system";
import type { ComponentType } from "react";
import { AppRegistry, Platform } from "react-native";
import { newSqlite } from "../../support/sqlite";
import { resetPhone } from "./phone";

/** 10 March 2027 at 20:00, in whichever zone the test runs. */
const NOW = new Date(2027, 2, 10, 20);

export const TAB = Platform.OS === "ios" ? "button" : "tab";

let Root: ComponentType;

/** Loads the production entry, gives each test a new phone, and fails a test that logs a warning or an error. */
export const withProductionEntry = () => {
  const logs = [jest.spyOn(console, "error"), jest.spyOn(console, "warn")];

  beforeAll(() => {
    const register = jest.spyOn(AppRegistry, "registerComponent");
    require("../../../index");
    Root = register.mock.calls.findLast(([name]) => name === "main")![1]();
  });
  beforeEach(async () => {
    resetPhone(await newSqlite());
    for (const entry of [...Paths.document.list(), ...Paths.cache.list()]) entry.delete();
    jest.useFakeTimers({ now: NOW });
  });
  afterEach(() => {
    jest.useRealTimers();
    expect(logs.flatMap((log) => log.mock.calls.splice(0))).toEqual([]);
  });
};

export const wait = (ms: number) => act(() => jest.advanceTimersByTimeAsync(ms));

/** Lets a chain of reads finish, where each starts only once the one before is drawn. */
export const settle = async () => {
  for (let round = 0; round < 4; round++) await wait(10);
};

export const launch = async () => {
  render(<Root />);
  await settle();
};

export const press = async (name: string | RegExp, role = "button") => {
  fireEvent.press(screen.getByRole(role, { name }));
  await settle();
};

export const type = async (label: string, text: string) => {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await settle();
};

export const launchAsAdult = async () => {
  await launch();
  await press("I am 18 or older");
};

export const startPipe = async () => {
  await press("Add pipe");
  await type("Name", "Old Faithful");
};

export const addCard = async (grams: string) => {
  await press("Tobacco", TAB);
  await press("Add custom");
  await type("Name", "Navy Flake");
  await type("Quantity (g)", grams);
  await press("Save");
};

/** Opens the session editor on a new pipe and a 12 g card, which one bowl takes below its threshold. */
export const startSession = async () => {
  await startPipe();
  await press("Save");
  await addCard("12");
  await press(/Navy Flake/);
  await press("Log session");
};
