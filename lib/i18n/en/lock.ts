export const lock = {
  prompt: 'Unlock your logbook',
  usePasscode: 'Use passcode',
  passkeyName: 'Maintenance Logbook lock',
} as const;
