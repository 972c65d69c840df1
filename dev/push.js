/** A PushService that records what it is asked, and emits test messages through `emitMessage`. */
export function createPush(device) {
  const listeners = new Set();
  return {
    getPermission: async () => device.getState().notificationPermission,
    async register() {
      device.recordEvent('registerPush');
      return device.requestPermission('notificationPermission');
    },
    onMessage(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    show: async (message) => device.recordEvent('showNotification', message),
    setReminders: async (reminders) => device.recordEvent('setReminders', { reminders }),
    clear: async () => device.recordEvent('clearNotifications'),
    emitMessage: (message) => listeners.forEach((listener) => listener(message)),
  };
}
