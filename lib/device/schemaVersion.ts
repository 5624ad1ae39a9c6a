import Constants from 'expo-constants';

/** The newest backup format that this app reads, and the one that it writes. */
export const schemaVersion = (): number =>
  (Constants.expoConfig?.extra as { schemaVersion: number }).schemaVersion;
