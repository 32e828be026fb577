const { COLORS, CONTENT_WIDTH, FONTS } = require("./src/theme/index.ts");

// Spacing is in pixels and type in rems, so that large system text grows the words and not the gutters.
const STEPS = [0, 0.5, 1, 1.5, 2, 3, 4, 5, 6, 8, 10, 12, 14, 16, 20];

/** @type {import("tailwindcss").Config} */
module.exports = {
  content: [`${__dirname.replaceAll("\\", "/")}/src/**/*.tsx`],
  presets: [require("nativewind/preset")],
  darkMode: "class",
  theme: {
    colors: { ...COLORS, transparent: "transparent" },
    spacing: Object.fromEntries(STEPS.map((step) => [step, `${step * 4}px`])),
    fontFamily: { regular: [FONTS.regular], strong: [FONTS.strong] },
    extend: { maxWidth: { content: `${CONTENT_WIDTH}px` } },
    fontSize: {
      fixed: ["14px", "18px"],
      small: ["0.875rem", "1.25rem"],
      body: ["1.0625rem", "1.5rem"],
      // Without a line height, which iOS would add above the text of a field.
      input: "1.0625rem",
      large: ["1.25rem", "1.625rem"],
      longTitle: ["17px", "22px"],
      title: ["24px", "30px"],
      figure: ["40px", "48px"],
    },
  },
};
