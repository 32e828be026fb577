export const ageGate = {
  tagline: "A ledger for your pipes, your tobacco and what you smoked.",
  healthTitle: "Health notice",
  health: "Tobacco use is harmful and addictive. Pipe smoking causes cancer, heart disease and lung disease.",
  purpose: "Briarwise only keeps records. It does not sell tobacco or link to sellers.",
  confirm: "I am 18 or older",
  legalAge: "You must also be of legal age to use tobacco where you live.",
  decline: "Decline",
  blockedTitle: "For adults only",
  blockedMessage: "Briarwise cannot be used unless you are 18 or older, and of legal age where you live.",
};

export const settings = {
  title: "Settings",
  defaults: "Defaults",
  unit: "Weight unit",
  unitNames: { g: "Grams", oz: "Ounces" },
  defaultRestHours: "Default rest hours",
  defaultRestHint: "For pipes that you add from now on.",
  bowlSize: "Bowl size",
  bowlSizeHint: "For pipes without a size of their own. Past sessions keep their weight.",
  alerts: "Low-stock alerts",
  alertsHint: "One notification when a card runs low.",
  alertsRefused: "Allow notifications in system settings to get alerts. The Low badge still shows.",
  data: "Your data",
  privacy: "Privacy",
  analytics: "Usage analytics",
  analyticsHint: "Counts of actions only, never anything that you typed.",
};
