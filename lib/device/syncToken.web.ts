// A browser has no keychain. The token is as private as the logbook beside it.
const KEY = 'syncToken';

export const readToken = async (): Promise<string | null> => localStorage.getItem(KEY);

export const saveToken = async (token: string): Promise<void> => localStorage.setItem(KEY, token);

export const dropToken = async (): Promise<void> => localStorage.removeItem(KEY);
