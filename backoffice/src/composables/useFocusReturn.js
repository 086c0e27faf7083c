import { onUnmounted } from 'vue';

/**
 * Returns the focus to the element that opened a dialog. Element Plus does so only for a dialog
 * that is hidden, not for one that is unmounted.
 */
export function useFocusReturn() {
  const opener = document.activeElement;
  onUnmounted(() => opener?.focus({ preventScroll: true }));
}
