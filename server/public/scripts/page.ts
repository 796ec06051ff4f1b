export const REQUEST_TIMEOUT_MS = 8000;

/**
 * The server renders every state of a part, as in `data-photo="loading loaded"`. This shows the
 * elements of `part` that list `state`, and hides its others.
 */
export function showState(part: string, state: string): void {
  for (const element of document.querySelectorAll<HTMLElement>(`[data-${part}]`)) {
    element.hidden = !element.matches(`[data-${part}~="${state}"]`);
  }
}

export function getElement<Type extends HTMLElement>(selector: string): Type {
  const element = document.querySelector<Type>(selector);
  if (!element) throw new Error(`No element matches ${selector}`);
  return element;
}
