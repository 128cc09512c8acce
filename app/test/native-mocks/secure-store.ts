/** The Keychain or Keystore. Like the real one, it outlives a restart of the app. */
export const secureItems = new Map<string, string>();

export const getItem = (key: string) => secureItems.get(key) ?? null;
export const setItem = (key: string, value: string) => void secureItems.set(key, value);
export const getItemAsync = async (key: string) => getItem(key);
export const setItemAsync = async (key: string, value: string) => setItem(key, value);
export const deleteItemAsync = async (key: string) => void secureItems.delete(key);
