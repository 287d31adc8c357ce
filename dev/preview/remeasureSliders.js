/**
 * In a browser, the slider library can miss its first measurement and then misreads every touch.
 * It measures again after a resize event.
 */
export function remeasureSlidersOnTouch() {
  function handlePointerDown({ target }) {
    if (target.closest('[role=slider]')) window.dispatchEvent(new Event('resize'));
  }
  document.addEventListener('pointerdown', handlePointerDown, { capture: true });
}
