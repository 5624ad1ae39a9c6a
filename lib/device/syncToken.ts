import * as SecureStore from 'expo-secure-store';

const KEY = 'syncToken';

// Readable while the screen is locked, so that a round can finish, and never carried to another phone.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const readToken = (): Promise<string | null> => SecureStore.getItemAsync(KEY, OPTIONS);

export const saveToken = (token: string): Promise<void> => SecureStore.setItemAsync(KEY, token, OPTIONS);

export const dropToken = (): Promise<void> => SecureStore.deleteItemAsync(KEY, OPTIONS);
