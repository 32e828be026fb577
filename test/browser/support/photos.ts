import type { Page } from "@playwright/test";

/** EXIF that says "turn me 90° clockwise", followed by a marker that must not survive. */
const EXIF = Buffer.concat([
  Buffer.from("457869660000" + "4d4d002a00000008" + "0001" + "011200030000000100060000" + "00000000", "hex"),
  Buffer.from("GPS 53.3N 6.2W"),
]);

/** A JPEG as a camera saves it: on its side, with EXIF. */
export const cameraPhoto = async (page: Page, colour: string, width = 400, height = 300) => {
  const url = await page.evaluate(
    (size) => {
      const canvas = Object.assign(document.createElement("canvas"), size);
      const context = canvas.getContext("2d")!;
      context.fillStyle = size.colour;
      context.fillRect(0, 0, size.width, size.height);
      return canvas.toDataURL("image/jpeg");
    },
    { width, height, colour },
  );
  const jpeg = Buffer.from(url.split(",")[1], "base64");
  const header = Buffer.from([0xff, 0xd8, 0xff, 0xe1, 0, EXIF.length + 2]);
  return {
    name: `${colour}.jpg`,
    mimeType: "image/jpeg",
    buffer: Buffer.concat([header, EXIF, jpeg.subarray(2)]),
  };
};

export const storedFiles = (page: Page, folder: string): Promise<string[]> =>
  page.evaluate((name) => globalThis.briarwise.files.list(name), folder);
