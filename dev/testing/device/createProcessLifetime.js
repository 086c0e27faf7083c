/** Simulates process death: after `end()`, no guarded call has an effect, resolves or calls back. */
export function createProcessLifetime() {
  let isAlive = true;
  const waitForever = () => new Promise(() => {});
  const waitIfEnded = () => (isAlive ? undefined : waitForever());

  const guardAsync =
    (method) =>
    (...args) =>
      isAlive ? method(...args).finally(waitIfEnded) : waitForever();

  return {
    /** `synchronousNames` lists the methods of `adapter` that return no promise. */
    guardAdapter: (adapter, synchronousNames = []) =>
      Object.fromEntries(
        Object.entries(adapter).map(([name, member]) => [
          name,
          typeof member === 'function' && !synchronousNames.includes(name)
            ? guardAsync(member)
            : member,
        ]),
      ),
    end() {
      isAlive = false;
    },
  };
}
