/** @typedef {import("./geometry.mjs").Point} Point */
/** @typedef {string | Markup[]} Markup SVG elements in painting order, nested to any depth. */

const join = (markup) => [markup].flat(Infinity).join("");
const list = (points) => points.map(([x, y]) => `${x.toFixed(1)},${y.toFixed(1)}`).join(" ");

/** @type {(points: Point[], fill: string, stroke?: string, width?: number) => string} */
export const polygon = (points, fill, stroke = "none", width = 2) =>
  `<polygon points="${list(points)}" fill="${fill}" stroke="${stroke}" stroke-width="${width}"/>`;

/** @type {(points: Point[], stroke: string, width?: number) => string} */
export const line = (points, stroke, width = 1.5) =>
  `<polyline points="${list(points)}" fill="none" stroke="${stroke}" stroke-width="${width}"/>`;

/** @type {(data: string, fill: string) => string} */
export const path = (data, fill) => `<path d="${data}" fill="${fill}" fill-rule="evenodd"/>`;

/** @type {(transform: string, markup: Markup) => string} */
export const group = (transform, markup) => `<g transform="${transform}">${join(markup)}</g>`;

/** @type {(position: Point, degrees: number, markup: Markup) => string} */
export const place = ([x, y], degrees, markup) => group(`translate(${x} ${y}) rotate(${degrees})`, markup);

/** @type {(width: number, height: number, markup: Markup) => string} */
export const svgDocument = (width, height, markup) =>
  `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}"
    stroke-linejoin="round" stroke-linecap="round">${join(markup)}</svg>`;

/** @type {(fill: string) => string} */
export const backdrop = (fill) => `<rect width="100%" height="100%" fill="${fill}"/>`;
