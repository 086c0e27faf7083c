/** Pops to the run sheet list, or to Home when the stack holds no list. */
export function returnToList(navigation) {
  const { routes } = navigation.getState();
  const listIndex = Math.max(0, routes.map((route) => route.name).lastIndexOf('RunSheet'));

  navigation.pop(routes.length - 1 - listIndex);
}
