import type { Database } from "sql.js";

export type Alert = { identifier: string; content: Record<string, unknown>; trigger: unknown };
type Permission = "camera" | "notifications" | "location";

const untouched = () => ({
  sqlite: null as Database | null,
  keyValues: new Map<string, string>(),
  /** What the user says at a permission prompt. */
  allows: true,
  prompts: [] as Permission[],
  /** The address that the photo or document picker hands over. Null is a cancel. */
  picked: null as string | null,
  /** The wall time that Android's date or time dialog hands over. */
  pickedTime: 0,
  dialogs: [] as unknown[],
  shared: [] as unknown[],
  channels: new Map<string, { importance: number }>(),
  banners: [] as Alert[],
  lastTap: null as unknown,
  cues: [] as ("chime" | "vibration")[],
  audioMode: null as unknown,
  awakeFor: new Set<string>(),
});

/** The state behind the fake native modules, which a test sets up and looks at. */
export const phone = untouched();

export const resetPhone = (sqlite: Database) => Object.assign(phone, untouched(), { sqlite });

export const permissionFor = (permission: Permission) => {
  const asked = phone.prompts.includes(permission);
  const status = !asked ? "undetermined" : phone.allows ? "granted" : "denied";
  return { status, granted: status === "granted", canAskAgain: status !== "denied", expires: "never" };
};

export const promptFor = async (permission: Permission) => {
  phone.prompts.push(permission);
  return permissionFor(permission);
};
