import { t } from "../locales";
import { nearestShape, SHAPES } from "./pipe-kinds";

test("each listed shape gets its own drawing", () => {
  expect(SHAPES.map((shape) => nearestShape(t(`pipes.shapes.${shape}`)))).toEqual(SHAPES);
});

test("a typed shape gets its nearest relative's", () => {
  expect(["Bent RHODESIAN", "Oom-Paul", "Lovat", "?", null].map(nearestShape)).toEqual([
    "bulldog",
    "bent",
    "canadian",
    "billiard",
    "billiard",
  ]);
});
