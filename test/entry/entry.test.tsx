import { act, fireEvent, screen } from "@testing-library/react-native";
import { Directory, File, Paths } from "expo-file-system";
import { AndroidImportance } from "expo-notifications";
import { DeviceEventEmitter, Platform } from "react-native";
import {
  addCard,
  launch,
  launchAsAdult,
  press,
  settle,
  startPipe,
  startSession,
  TAB,
  type,
  withProductionEntry,
  wait,
} from "./support/app";
import { tapAlert } from "./support/native-notifications";
import { cachePicture } from "./support/native-photos";
import { phone } from "./support/phone";

const android = Platform.OS === "android";

const shows = (text: string | RegExp) => expect(screen.getAllByText(text)[0]).toBeOnTheScreen();
const heading = (name: string) => screen.queryByRole("heading", { name });
const nativeViews = (name: RegExp) =>
  screen.root.findAll((view) => typeof view.type === "string" && name.test(view.type));

withProductionEntry();

test("the age gate comes first, and only once", async () => {
  await launch();
  expect(heading("Pipes")).toBeNull();
  await press("I am 18 or older");
  screen.unmount();
  await launch();
  shows("The rack is empty");
});

describe("photos", () => {
  const addPhoto = async (origin: string) => {
    await launchAsAdult();
    await startPipe();
    await press("Add photo");
    await press(origin);
  };
  const stored = (folder: string) => new Directory(Paths.document, folder).list() as File[];
  const sizesIn = (folder: string) => stored(folder).map((file) => JSON.parse(file.textSync()));

  test("one from the library is kept in two sizes, without a prompt or a leftover", async () => {
    phone.picked = cachePicture({ width: 3000, height: 4000 });
    await addPhoto("Choose from library");
    await press("Save");

    shows("Old Faithful");
    expect(sizesIn("photos")).toEqual([{ width: 1200, height: 1600 }]);
    expect(sizesIn("thumbnails")).toEqual([{ width: 240, height: 320 }]);
    expect(nativeViews(/ExpoImage/)[0]?.props.source).toMatchObject([{ uri: stored("thumbnails")[0]!.uri }]);
    expect(Paths.cache.list()).toEqual([]);
    expect(phone.prompts).toEqual([]);
  });

  test("a refused camera leads to the system's settings", async () => {
    phone.allows = false;
    await addPhoto("Take a photo");
    shows("Allow photos in system settings");
  });

  test("an original that the picker did not copy is never deleted", async () => {
    const original = new File("content://documents/scan");
    original.create({ intermediates: true });
    original.write("no picture");
    phone.picked = original.uri;
    await addPhoto("Choose from library");
    shows(/A photo could not be read/);
    expect(original.exists).toBe(true);
  });
});

describe("the low-stock alert", () => {
  const runLow = async () => {
    await launchAsAdult();
    await startSession();
    await press("Save");
    await press("Back");
  };
  const expectAlertsOff = async () => {
    await press("Settings");
    expect(screen.getByRole("switch", { name: "Low-stock alerts" })).not.toBeChecked();
    shows(/Allow notifications in system settings/);
  };

  test("shows while the app is open, and opens its card", async () => {
    await runLow();
    shows("≈ 90 days left");
    expect(phone.banners).toMatchObject([
      { content: { title: "Low stock" }, trigger: android ? { channelId: "low-stock" } : null },
    ]);
    expect(phone.channels.has("low-stock")).toBe(android);

    act(() => tapAlert(phone.banners[0]!));
    await settle();
    expect(heading("Navy Flake")).toBeOnTheScreen();
  });

  test("opens its card when it launches the app, but not at the next launch", async () => {
    await runLow();
    screen.unmount();
    tapAlert(phone.banners[0]!);
    await launch();
    expect(heading("Navy Flake")).toBeOnTheScreen();

    screen.unmount();
    await launch();
    expect(heading("Pipes")).toBeOnTheScreen();
  });

  test("is off once its permission is refused", async () => {
    phone.allows = false;
    await runLow();
    shows("9 g");
    expect(phone.banners).toEqual([]);
    await expectAlertsOff();
  });

  if (android) {
    test("stays off while its channel is blocked", async () => {
      phone.channels.set("low-stock", { importance: AndroidImportance.NONE });
      await runLow();
      expect(phone.banners).toEqual([]);
      await expectAlertsOff();
    });
  }
});

test("the system's picker sets a session's start, and statistics count it", async () => {
  const now = Date.UTC(2027, 2, 10, 20);
  const chosen = Date.UTC(2027, 2, 9, 7, 45);
  await launchAsAdult();
  await startSession();
  await press("Start: Today, 20:00");

  if (android) {
    phone.pickedTime = Date.UTC(2027, 2, 9, 20);
    await press("Today");
    phone.pickedTime = chosen;
    fireEvent.press(screen.getByLabelText("20:00"));
    await settle();
    expect(phone.dialogs).toMatchObject([
      { timeZoneName: "UTC", value: now, maximumDate: now, firstDayOfWeek: 0 },
      { timeZoneName: "UTC", value: Date.UTC(2027, 2, 9, 20), is24Hour: true },
    ]);
  } else {
    const picker = nativeViews(/RNDateTimePicker/)[0]!;
    expect(picker.props).toMatchObject({ timeZoneName: "UTC", date: now, maximumDate: now });
    fireEvent(picker, "change", { nativeEvent: { timestamp: chosen, utcOffset: 0 } });
  }
  await press("Done");
  shows("Yesterday, 07:45");

  await press("Save");
  await press("Take from stock");
  await press("Back");
  await press("Statistics", TAB);
  await press("Month", "radio");
  shows("March 2027");
  shows("1 · 3 g");
});

test("a running timer keeps the screen on, and chimes and vibrates at each interval", async () => {
  await launchAsAdult();
  await press("Sessions", TAB);
  await press("Timer");
  await type("Interval (s)", "5");
  await press("Start");
  await wait(11_000);
  expect(phone.awakeFor).toContain("puff-timer");
  expect(phone.audioMode).toMatchObject({ interruptionMode: "mixWithOthers" });

  await press("Stop");
  await wait(11_000);
  expect(phone.cues.sort()).toEqual(["chime", "chime", "vibration", "vibration"]);
  expect(phone.awakeFor).not.toContain("puff-timer");
});

test("Drying opens on manual entry and never asks for the location", async () => {
  await launchAsAdult();
  await addCard("50");
  await press("Drying");
  shows("Conditions · Entered by hand");
  expect(screen.queryByText("Use my location")).toBeNull();

  await press("Tobacco: Choose a tobacco");
  await press(/Navy Flake/);
  await type("Temperature", "68");
  await type("Humidity (%)", "65");
  await press("Estimate");
  shows("Estimated drying time");
  expect(phone.prompts).toEqual([]);
});

test("the Paywall says that subscriptions are unavailable", async () => {
  await launchAsAdult();
  await press("Settings");
  await press("See plans");
  shows("Subscriptions are unavailable in this version.");
  expect(screen.queryByRole("button", { name: "Buy" })).toBeNull();
});

test("a changed form asks before Android's Back or the iOS swipe leaves it", async () => {
  const goBack = async () => {
    if (android) {
      act(() => DeviceEventEmitter.emit("hardwareBackPress"));
    } else {
      const held = nativeViews(/^RNSScreen$/).find((view) => view.props.preventNativeDismiss)!;
      fireEvent(held, "nativeDismissCancelled", { nativeEvent: { dismissCount: 1 } });
    }
    await settle();
  };
  await launchAsAdult();
  await startPipe();
  await goBack();
  await press("Keep editing");
  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Old Faithful");

  await goBack();
  await press("Discard");
  shows("The rack is empty");
});
