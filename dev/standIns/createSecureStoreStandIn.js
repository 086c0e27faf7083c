const VALID_KEY_PATTERN = /^[\w.-]+$/;

export function createSecureStoreStandIn(store) {
  function getItems(key) {
    if (typeof key !== 'string' || !VALID_KEY_PATTERN.test(key)) {
      throw new Error(`Secure store key=${key} may hold only letters, digits, ".", "-" and "_"`);
    }
    return store.getState().secureItems;
  }

  return {
    getItem: async (key) => getItems(key)[key] ?? null,
    async setItem(key, value) {
      if (typeof value !== 'string') throw new Error(`The value of key=${key} must be a string`);
      store.setState({ secureItems: { ...getItems(key), [key]: value } });
    },
    async deleteItem(key) {
      const secureItems = { ...getItems(key) };
      delete secureItems[key];
      store.setState({ secureItems });
    },
  };
}
