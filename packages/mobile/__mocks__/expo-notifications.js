// The system's side of notifications. Tests read `device.scheduled`, and play the user with `device.answer`.
const responseListeners = new Set();

const device = {
  scheduled: new Map(),
  shown: new Map(),
  /** 'undetermined' until asked; then `reply`. */
  status: 'undetermined',
  reply: 'granted',
  lastResponse: null,

  /** Shows what has fallen due, as the system does whether or not the app runs, and returns it. */
  deliver() {
    const due = [...device.scheduled.values()].filter(({ trigger }) => trigger.date <= Date.now());
    for (const request of due) {
      device.scheduled.delete(request.identifier);
      device.shown.set(request.identifier, request);
    }
    return due;
  },
  answer(request, actionIdentifier = 'expo.modules.notifications.actions.DEFAULT') {
    const response = { actionIdentifier, notification: { request } };
    device.lastResponse = response;
    responseListeners.forEach((listener) => listener(response));
  },
  reset() {
    device.scheduled.clear();
    device.shown.clear();
    Object.assign(device, { status: 'undetermined', reply: 'granted', lastResponse: null });
  },
};

const permission = () => ({
  status: device.status,
  granted: device.status === 'granted',
  canAskAgain: device.status !== 'denied',
});

module.exports = {
  device,
  AndroidImportance: { NONE: 2, HIGH: 6 },
  PermissionStatus: { GRANTED: 'granted' },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  setNotificationCategoryAsync: jest.fn(async () => null),
  setNotificationChannelAsync: jest.fn(async (id, channel) => ({ id, ...channel })),
  getDevicePushTokenAsync: async () => ({ data: 'push-address' }),
  getPermissionsAsync: async () => permission(),
  requestPermissionsAsync: jest.fn(async () => {
    device.status = device.reply;
    return permission();
  }),
  scheduleNotificationAsync: jest.fn(
    async (request) => void device.scheduled.set(request.identifier, request),
  ),
  cancelScheduledNotificationAsync: async (id) => void device.scheduled.delete(id),
  getAllScheduledNotificationsAsync: async () => [...device.scheduled.values()],
  getPresentedNotificationsAsync: async () => [...device.shown.values()].map((request) => ({ request })),
  dismissNotificationAsync: async (id) => void device.shown.delete(id),
  getLastNotificationResponse: () => device.lastResponse,
  clearLastNotificationResponse: () => void (device.lastResponse = null),
  addNotificationReceivedListener: () => ({ remove() {} }),
  addNotificationResponseReceivedListener(listener) {
    responseListeners.add(listener);
    return { remove: () => responseListeners.delete(listener) };
  },
};
