import { Buffer } from "node:buffer";

/** @typedef {import("@playwright/test").Page} Page */

/**
 * @param {Page} page
 * @param {string} svg
 * @param {number} quality From 0 to 1.
 * @returns {Promise<Buffer>}
 */
export const toWebp = async (page, svg, quality) => {
  const dataUrl = await page.evaluate(
    async (picture) => {
      const image = document.createElement("img");
      image.src = `data:image/svg+xml,${encodeURIComponent(picture.svg)}`;
      await image.decode();
      const canvas = document.createElement("canvas");
      canvas.width = image.width;
      canvas.height = image.height;
      canvas.getContext("2d").drawImage(image, 0, 0);
      return canvas.toDataURL("image/webp", picture.quality);
    },
    { svg, quality },
  );
  return Buffer.from(dataUrl.split(",")[1], "base64");
};

/**
 * Takes a screenshot, because a canvas always writes an alpha channel and a store icon may not have one.
 * @param {Page} page
 * @param {string} svg
 * @returns {Promise<Buffer>}
 */
export const toPng = async (page, svg) => {
  await page.setContent(svg);
  return page.locator("svg").screenshot({ omitBackground: true });
};
