/** All of `Intl` that Hermes documents, in its doc/IntlAPIs.md. */
const HERMES_INTL = ["Collator", "DateTimeFormat", "NumberFormat", "getCanonicalLocales"];

/** Takes away what Node has and the app cannot count on in Hermes. */
export const keepToHermes = () => {
  for (const name of Object.getOwnPropertyNames(Intl)) {
    if (!HERMES_INTL.includes(name)) Reflect.deleteProperty(Intl, name);
  }
  for (const { prototype } of [Intl.DateTimeFormat, Intl.NumberFormat]) {
    Reflect.deleteProperty(prototype, "formatRange");
    Reflect.deleteProperty(prototype, "formatRangeToParts");
  }
  Reflect.deleteProperty(Intl.NumberFormat.prototype, "formatToParts");
  Reflect.deleteProperty(Array.prototype, "toSorted");
  Reflect.deleteProperty(globalThis, "crypto");
};
