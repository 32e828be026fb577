import { test as base, expect, type Page } from "@playwright/test";

type Name = string | RegExp;

/** A Wednesday evening, where every test starts. */
export const NOW = Date.parse("2027-03-03T19:00:00Z");
export const HOUR = 3_600_000;

/** The app as a user meets it: by the roles and names of what is in view. A string must match in full. */
export const appOn = (page: Page) => {
  const find = (role, name: Name) => page.getByRole(role, { name, exact: true }).last();
  const inView = page.locator(":not([aria-hidden=true] *)").filter({ visible: true });
  return {
    find,
    text: (text: Name) => page.getByText(text, { exact: true }).and(inView),
    /** The rows of one kind: pipe, card, session, blend or ledger-line. */
    rows: (kind: string) => page.getByTestId(kind).and(inView),
    /** Their texts from top to bottom. Lists reuse rows, so the document's order is not the screen's. */
    rowTexts: (kind: string) =>
      page
        .getByTestId(kind)
        .and(inView)
        .evaluateAll((rows: HTMLElement[]) =>
          rows
            .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
            .map((row) => row.innerText.split("\n").filter(Boolean).join(" | ")),
        ),
    field: (name: Name) => find("textbox", name),
    tap: (name: Name) => find("button", name).click(),
    tab: (name: string) => find("tab", name).click(),
    choose: (name: Name) => find("radio", name).click(),
    fill: (name: Name, text: string) => find("textbox", name).fill(text),
    /** Taps a button that opens the file chooser, and picks these files. */
    pickFiles: async (name: Name, files) => {
      const [chooser] = await Promise.all([page.waitForEvent("filechooser"), find("button", name).click()]);
      await chooser.setFiles(files);
    },
    /** Calls one of the dev entry's controls. */
    dev: (control: string, ...args: unknown[]) =>
      page.evaluate(([name, given]) => globalThis.briarwise[name](...given), [control, args] as const),
  };
};
export type App = ReturnType<typeof appOn>;

/** Every test also fails on a console error, or on a request that leaves the page's origin. */
export const test = base.extend<{ app: App; allowedErrors: RegExp | null }>({
  allowedErrors: [null, { option: true }],
  app: async ({ page, context, allowedErrors }, use) => {
    const origin = process.env.APP_URL!;
    const problems: string[] = [];
    context.on("console", (message) => message.type() === "error" && problems.push(message.text()));
    context.on("weberror", (failure) => problems.push(String(failure.error())));
    context.on("request", (request) => {
      const url = new URL(request.url());
      if (url.protocol !== "data:" && url.origin !== origin) problems.push(`Request to ${url}`);
    });
    await page.goto(origin);
    const app = appOn(page);
    await expect(app.find("button", "I am 18 or older")).toBeVisible();
    await app.dev("setClock", NOW);
    await use(app);
    expect(problems.filter((problem) => !allowedErrors?.test(problem))).toEqual([]);
  },
});

export const numbered = (word: string, count: number) =>
  Array.from({ length: count }, (_, index) => ({ name: `${word} ${index + 1}` }));

export { expect };
