/** A stand-in for expo-notifications, built from its types: it keeps what is pending, as a phone does. */
const phone = {
  pending: new Map(),
  permission: { granted: false, canAskAgain: true },
  /** What the user answers when asked. */
  answer: { granted: true, canAskAgain: true },
  lastResponse: null,
  tapListeners: new Set(),
};

module.exports = {
  phone,
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  getPermissionsAsync: async () => phone.permission,
  requestPermissionsAsync: async () => (phone.permission = phone.answer),
  setNotificationChannelAsync: jest.fn(async () => null),
  setNotificationHandler: () => undefined,
  getAllScheduledNotificationsAsync: async () => [...phone.pending.values()],
  cancelScheduledNotificationAsync: async (identifier) => void phone.pending.delete(identifier),
  async scheduleNotificationAsync(request) {
    if (request.trigger.date <= Date.now()) throw new Error('The time interval must be greater than 0');
    phone.pending.set(request.identifier, request);
    if (phone.pending.size > 64) throw new Error('iOS would have dropped a notification');
    return request.identifier;
  },
  getLastNotificationResponse: () => phone.lastResponse,
  clearLastNotificationResponse: () => void (phone.lastResponse = null),
  addNotificationResponseReceivedListener(listener) {
    phone.tapListeners.add(listener);
    return { remove: () => phone.tapListeners.delete(listener) };
  },
};
