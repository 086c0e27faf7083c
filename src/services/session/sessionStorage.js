const SESSION_KEY = 'session';
const LAST_SIGN_OUT_KEY = 'lastSignOut';

function parseStoredValue(text) {
  return text === null ? null : JSON.parse(text);
}

/** A session is `{token, user, lifetime}`, stored as one value so that its parts cannot disagree. */
export function createSessionStorage({ secureStore, flags }) {
  return {
    loadSession: async () => parseStoredValue(await secureStore.getItem(SESSION_KEY)),
    saveSession: (session) => secureStore.setItem(SESSION_KEY, JSON.stringify(session)),
    deleteSession: () => secureStore.deleteItem(SESSION_KEY),

    /** `{endReason, lastIdentifier}` lets the sign-in screen explain an end in the background. */
    loadLastSignOut: async () => parseStoredValue(await flags.getItem(LAST_SIGN_OUT_KEY)),
    saveLastSignOut: (signOut) => flags.setItem(LAST_SIGN_OUT_KEY, JSON.stringify(signOut)),
  };
}
