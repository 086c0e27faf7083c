/** Returns a function that simulates a system dialog and resolves with `promptAnswer`. */
export function createPrompt(store) {
  let isOpen = false;

  return async function showPrompt(onAnswer) {
    if (isOpen) {
      throw new Error('Android keeps one permission listener; another prompt is still open');
    }
    isOpen = true;
    // A system dialog pauses the activity, so AppState reports "background" and then "active".
    store.setState({ isAppActive: false });
    await Promise.resolve();
    onAnswer(store.getState().promptAnswer);
    isOpen = false;
    store.setState({ isAppActive: true });
  };
}
