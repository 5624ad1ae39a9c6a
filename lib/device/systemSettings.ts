import { Linking, Platform } from 'react-native';

/** A page cannot open the browser's site settings. */
export const canOpenSystemSettings: boolean = Platform.OS !== 'web';

/** Opens this app's page in the phone's Settings, where a refused permission can be given. */
export async function openSystemSettings(): Promise<void> {
  if (canOpenSystemSettings) await Linking.openSettings();
}
