export const LIST_ELEMENT_ID = 'authorization-list';
export const DETAIL_ELEMENT_ID = 'authorization-details';

/** After an action has removed the focused control, focuses its region without scrolling. */
export function restoreLostFocus(): void {
  const focused = document.activeElement;
  if (focused !== document.body && !focused?.closest('[inert]')) return;
  const region =
    document.getElementById(DETAIL_ELEMENT_ID) ?? document.getElementById(LIST_ELEMENT_ID);
  region?.focus({ preventScroll: true });
}
