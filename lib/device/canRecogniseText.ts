import { NativeModules, Platform } from 'react-native';

/** False in a phone build without ML Kit's native code, such as Expo Go. Asking loads no recogniser. */
export const canRecogniseText = (): boolean =>
  Platform.OS === 'web' || Boolean(NativeModules.TextRecognition);
