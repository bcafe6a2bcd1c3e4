import { screenOf } from '../screens.ts';

function findControls() {
  const root = document.querySelector('[aria-modal]') ?? document;
  const all = 'button, a, input, textarea, [role=button], [role=checkbox], [role=radio]';
  return [...root.querySelectorAll(all)].filter(
    (each) =>
      each.checkVisibility() &&
      !each.closest('[aria-hidden=true], [aria-disabled=true], [readonly]'),
  );
}

function describe(elements) {
  const controls = elements.map((each, index) => ({
    index,
    label: each.ariaLabel ?? each.innerText.trim(),
    isField: each.matches('input, textarea'),
    type: each.type,
    inputMode: each.inputMode,
    value: each.value,
  }));
  return {
    controls,
    link: location.pathname,
    sheet: document.querySelector('[aria-modal]')?.innerText ?? '',
    toast: document.querySelector('[aria-label=Dismiss]')?.parentElement.innerText ?? '',
    typed: controls.map(({ value }) => value).join('\n'),
  };
}

/** What a user could act on now, and what the app is saying around it. */
export async function readView(page) {
  const elements = await page.evaluateHandle(findControls);
  const view = await elements.evaluate(describe);
  const elementOf = ({ index }) => elements.evaluateHandle((all, at) => all[at], index);
  return { ...view, screen: screenOf(page), elementOf };
}

/** Runs in the page. Scrolls to a control, and tells whether a finger would then land on it. */
export async function reach(element) {
  element.scrollIntoView({ block: 'nearest', inline: 'nearest' });
  await new Promise(requestAnimationFrame);
  const { x, y, width, height } = element.getBoundingClientRect();
  return element.contains(document.elementFromPoint(x + width / 2, y + height / 2));
}
