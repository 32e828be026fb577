export const catalog = {
  title: "Catalog",
  search: "Search the catalog",
  count_one: "{{count}} blend",
  count_other: "{{count}} blends",
  any: "Any",
  illustration: "Illustration of the cut and leaf colour",
  typical: "These values are typical for the blend. You can edit them on your card.",
  add: "Add to my stock",
  held: "This blend is already in your stock.",
  blend: "Blend",
  useCard: "Use my card",
  openCard: "Open my card",
};
