import { expect, test } from "./support/app";
import { faultsOf } from "./support/inspect";
import { TOUR } from "./support/tour";

const SETTLE_MS = 450;

const DISPLAYS = [
  { width: 390, height: 844, text: 100 },
  { width: 320, height: 640, text: 100 },
  { width: 768, height: 1024, text: 100 },
  { width: 320, height: 780, text: 200 },
];

for (const { width, height, text } of DISPLAYS) {
  test(`every screen holds at ${width} px with text at ${text} %`, async ({ app, page }) => {
    test.setTimeout(600_000);
    await page.setViewportSize({ width, height });
    await page.addStyleTag({ content: `html { font-size: ${text}% }` });
    const faults = [];
    for (const [index, [name, reach]] of TOUR.entries()) {
      await test.step(name, () => reach(app, page));
      await page.waitForTimeout(SETTLE_MS);
      await page.screenshot({
        path: `test-results/screens/${width}-${text}/${String(index).padStart(2, "0")} ${name}.png`,
      });
      await expect(app.find("button", "Retry"), name).toBeHidden();
      faults.push(...(await faultsOf(page, width === 390)).map((fault) => `${name}: ${fault}`));
    }
    expect(faults).toEqual([]);
  });
}
