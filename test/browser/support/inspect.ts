import AxeBuilder from "@axe-core/playwright";
import type { Page } from "@playwright/test";

const layoutFaults = () => {
  const top = [...document.querySelectorAll("#phone, [aria-modal=true]")].at(-1)!;
  const shown = [...top.querySelectorAll<HTMLElement>("*")].filter(
    (element) =>
      element.checkVisibility({ opacityProperty: true }) && !element.closest("[aria-hidden=true], svg"),
  );
  const CONTROL = "button, input, textarea, [role=button], [role=radio], [role=switch], [role=tab]";
  return shown.flatMap((element) => {
    const box = element.getBoundingClientRect();
    const style = getComputedStyle(element);
    const parent = element.parentElement!.getBoundingClientRect();
    const isText = [...element.childNodes].some((node) => node.nodeType === Node.TEXT_NODE);
    const cut = element.scrollWidth > element.clientWidth + 1 && style.textOverflow !== "ellipsis";
    const spills =
      box.right > Math.min(parent.right, innerWidth) + 1 || box.left < -1 || box.bottom > parent.bottom + 1;
    const squeezed = element.scrollHeight > element.clientHeight + 4 && style.webkitLineClamp === "none";
    const name = element.ariaLabel ?? element.textContent;
    return [
      element.matches(CONTROL) && Math.min(box.width, box.height) < 47.5 && `small target: ${name}`,
      isText && !element.matches("textarea") && (cut || spills || squeezed) && `clipped: ${name}`,
      isText && parseFloat(style.fontSize) < 14 && `small text: ${name}`,
    ].filter(Boolean);
  });
};

/** What is wrong with the screen in view: serious axe findings, small targets, and clipped or small text. */
export const faultsOf = async (page: Page, withAxe: boolean) => {
  const { violations } = withAxe
    ? await new AxeBuilder({ page }).exclude("#panel").analyze()
    : { violations: [] };
  const serious = violations.filter(({ impact }) => impact === "serious" || impact === "critical");
  return [
    ...serious.map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`),
    ...(await page.evaluate(layoutFaults)),
  ];
};
