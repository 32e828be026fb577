import { expect, HOUR, numbered, test } from "./support/app";
import { cameraPhoto, storedFiles } from "./support/photos";

const RESTING = {
  pipes: [{ name: "Apple" }, { name: "Bent", dryingHours: 12 }],
  cards: [{ name: "Navy" }],
  history: [{ pipe: "Apple", card: "Navy", hoursAgo: 2, rating: 4 }],
};

test("chips and order follow the clock while the list is open", async ({ app }) => {
  await app.dev("enter", {
    ...RESTING,
    pipes: [
      { name: "Apple", restHours: 3 },
      { name: "Bent", dryingHours: 12 },
    ],
  });
  await expect(app.text("Ready soonest")).toBeVisible();
  await app.dev("moveClock", 12 * HOUR - 8000);
  await expect
    .poll(() => app.rowTexts("pipe"))
    .toEqual(["Apple | used yesterday | Ready", "Bent | never used | Drying"]);
  await expect
    .poll(() => app.rowTexts("pipe"))
    .toEqual(["Bent | never used | Ready", "Apple | used yesterday | Ready"]);
});

test("the detail counts down, dries, and keeps the sessions of a deleted pipe", async ({ app }) => {
  await app.dev("enter", RESTING);
  await app.tap(/^Apple/);
  await expect(app.text("22:00")).toBeVisible();
  await expect(app.text("Resting · ready tomorrow, 17:00")).toBeVisible();
  await expect(app.text("1 session · rated 4")).toBeVisible();
  await app.tap("Mark as drying");
  await app.tap("48 hours");
  await expect(app.text("48:00")).toBeVisible();
  await app.tap("Dry now");
  await expect(app.text("22:00")).toBeVisible();

  await app.tap("Edit");
  await app.tap("Delete pipe");
  await app.tap("Delete");
  await expect(app.text("1/10")).toBeVisible();
  await app.tab("Sessions");
  await expect(app.rows("session")).toContainText("Deleted pipe");
});

test("a long rack is still at the same place after a look at one pipe", async ({ app, page }) => {
  await app.dev("enter", { subscribed: true, pipes: numbered("Pipe", 60) });
  await app.rows("pipe").first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(app.text("Pipe 60")).toBeInViewport({ timeout: 300 });
  }).toPass();
  await app.tap(/^Pipe 60/);
  await app.tap("Back");
  await app.tab("Tobacco");
  await app.tab("Pipes");
  await expect(app.text("Pipe 60")).toBeInViewport();
});

test("a material fills in its usual rest, but only offers it over a typed one", async ({ app }) => {
  await app.dev("enter", {});
  await app.tap("Add your first pipe");
  await app.tap("Material: Briar");
  await app.choose("Corn Cob");
  await expect(app.field("Rest hours (h)")).toHaveValue("12");
  await app.fill("Rest hours (h)", "36");
  await app.tap("Material: Corn Cob");
  await app.choose("Meerschaum");
  await expect(app.field("Rest hours (h)")).toHaveValue("36");
  await app.tap("Use the usual 4 hours");
  await expect(app.field("Rest hours (h)")).toHaveValue("4");
});

test.describe("photos", () => {
  test.beforeEach(async ({ app }) => {
    await app.dev("enter", {});
    await app.tap("Add your first pipe");
    await app.fill("Name", "Apple");
    await app.tap("Add photo");
  });

  const sizesShown = (page) =>
    page
      .locator("img:visible")
      .evaluateAll((images) => images.map((image) => `${image.naturalWidth}x${image.naturalHeight}`));

  test("they are stored upright, small and without EXIF, in the chosen order", async ({ app, page }) => {
    await app.pickFiles("Choose from library", [
      await cameraPhoto(page, "red"),
      await cameraPhoto(page, "blue", 2400, 1200),
    ]);
    await app.tap("Photo 2 of 2");
    await app.tap("Move earlier");
    await app.tap("Save");
    await expect.poll(() => sizesShown(page)).toEqual(["160x320"]);
    await page.reload();
    await app.tap(/^Apple/);
    await expect.poll(() => sizesShown(page)).toEqual(["800x1600", "300x400"]);
    const stored = await page
      .locator("img:visible")
      .last()
      .evaluate(async (image: HTMLImageElement) => (await fetch(image.src)).text());
    expect(stored).not.toMatch(/Exif|GPS/);

    await app.tap("Next photo");
    await app.tap("Photo 2 of 2");
    await expect(app.find("img", "Photo 2 of 2")).toBeInViewport({ ratio: 0.9 });
  });

  test("Save waits for a photo that is still being stored, and deleting the pipe removes it", async ({
    app,
    page,
  }) => {
    await app.pickFiles("Take a photo", await cameraPhoto(page, "red", 3000, 2000));
    await app.tap("Save");
    await app.tap(/^Apple/);
    await expect(app.find("button", "Photo 1 of 1")).toBeVisible();
    await app.tap("Edit");
    await app.tap("Delete pipe");
    await app.tap("Delete");
    await expect(app.text("0/10")).toBeVisible();
    expect([await storedFiles(page, "photos"), await storedFiles(page, "thumbnails")]).toEqual([[], []]);
  });

  test("closing without saving leaves no files", async ({ app, page }) => {
    await app.pickFiles("Choose from library", await cameraPhoto(page, "red"));
    await expect(app.find("button", "Photo 1 of 1")).toBeVisible();
    await app.tap("Close");
    await app.tap("Discard");
    await expect
      .poll(async () => [await storedFiles(page, "photos"), await storedFiles(page, "thumbnails")])
      .toEqual([[], []]);
  });

  test("a missing file shows the drawing", async ({ app, page }) => {
    await app.pickFiles("Choose from library", await cameraPhoto(page, "red"));
    await app.tap("Save");
    await expect(app.rows("pipe").locator("img")).toBeVisible();
    await page.evaluate(
      (name) => globalThis.briarwise.files.remove(`thumbnails/${name}`),
      (await storedFiles(page, "thumbnails"))[0],
    );
    await page.reload();
    await expect(app.rows("pipe").locator("svg")).toBeVisible();
  });

  test("denied, unreadable and unstorable photos each say so, and the form still saves", async ({
    app,
    page,
  }) => {
    await app.dev("answer", { photos: "denied" });
    await app.tap("Take a photo");
    await expect(app.text("Allow photos in system settings")).toBeVisible();
    await app.tap("Open settings");
    expect(await app.dev("heard")).toContain("system settings");

    const damaged = { name: "x.jpg", mimeType: "image/jpeg", buffer: Buffer.from("not a picture") };
    for (const [files, photo] of [
      ["works", damaged],
      ["full", await cameraPhoto(page, "red")],
    ]) {
      await app.dev("answer", { photos: "allowed", files });
      await app.tap("Add photo");
      await app.pickFiles("Choose from library", photo);
      await expect(app.text(/A photo could not be read or stored/)).toBeVisible();
    }
    await app.tap("Save");
    await expect(app.text("1/10")).toBeVisible();
    expect(await storedFiles(page, "photos")).toEqual([]);
  });
});
