export const lock = {
  prompt: 'Unlock your logbook',
  passkeyName: 'Maintenance Logbook lock',
  locked: 'Logbook locked',
  unlock: 'Unlock',
  usePasscode: 'Use passcode',
  turnOff: 'Turn off the lock and continue',
  ask: {
    biometric: 'Unlock it with your face or fingerprint.',
    passcode: 'No face or fingerprint is available on this device. Unlock it with the device passcode.',
    none: 'This device no longer has a passcode or screen lock, so it cannot check who you are.',
  },
  failed: 'That did not unlock it. Try again, or choose the device passcode when you are asked.',
  setting: 'Biometric lock',
  offer: {
    biometric: 'Asks for your face or fingerprint at launch and after 2 minutes away.',
    passcode: 'No face or fingerprint is set up, so it asks for the device passcode.',
    none: 'Unavailable, because this device has no passcode. Set one in its Settings first.',
  },
  notInBrowser: 'Unavailable, because this browser offers no face, fingerprint or passcode check here.',
  unchanged: 'The lock was not changed, because the device did not confirm that it is you.',
} as const;
