export function createEmitter() {
  const listeners = new Set();
  return {
    subscribe(listener) {
      // The wrapper lets one function subscribe twice.
      const entry = (value) => listener(value);
      listeners.add(entry);
      return () => void listeners.delete(entry);
    },
    emit: (value) => [...listeners].forEach((listener) => listener(value)),
    hasListeners: () => listeners.size > 0,
  };
}
