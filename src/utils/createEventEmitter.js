export function createEventEmitter() {
  const subscriptions = new Set();
  return {
    /** Returns the function that unsubscribes `listener`. */
    subscribe(eventName, listener) {
      const subscription = { eventName, listener };
      subscriptions.add(subscription);
      return () => void subscriptions.delete(subscription);
    },
    emit(eventName, payload) {
      for (const subscription of subscriptions) {
        if (subscription.eventName === eventName) subscription.listener(payload);
      }
    },
  };
}
