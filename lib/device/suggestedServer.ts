/** Empty unless the build sets a server. */
export const suggestedServer = (): string => process.env.EXPO_PUBLIC_SYNC_SERVER ?? '';
