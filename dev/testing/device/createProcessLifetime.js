/** Simulates process death: after `end()`, no guarded call has an effect, resolves or calls back. */
export function createProcessLifetime() {
  let isAlive = true;
  let callListener = null;
  const waitForever = () => new Promise(() => {});
  const waitIfEnded = () => (isAlive ? undefined : waitForever());

  const guardAsync =
    (adapterName, method) =>
    (...args) => {
      if (isAlive) callListener?.(adapterName);
      return isAlive ? method(...args).finally(waitIfEnded) : waitForever();
    };

  return {
    /** `synchronousNames` lists the methods of `adapter` that return no promise. */
    guardAdapter: (adapterName, adapter, synchronousNames = []) =>
      Object.fromEntries(
        Object.entries(adapter).map(([name, member]) => [
          name,
          typeof member === 'function' && !synchronousNames.includes(name)
            ? guardAsync(adapterName, member)
            : member,
        ]),
      ),
    setCallListener(listener) {
      callListener = listener;
    },
    end() {
      isAlive = false;
    },
  };
}
