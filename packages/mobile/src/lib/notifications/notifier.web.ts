import { useRinging } from './ringing';
import type { Alarm, Notifier, NotifierEvents } from './types';

// A timer stands still while the computer sleeps, so the clock is read again at least this often.
const LONGEST_WAIT_MS = 30_000;
const PERMISSIONS = { granted: 'granted', default: 'unasked', denied: 'denied' } as const;

const waiting = new Map<string, Alarm>();
const popups = new Map<string, Notification>();
let events: NotifierEvents | null = null;
let timer: ReturnType<typeof setTimeout> | undefined;

// Safari on an iPhone has no Notification outside a home-screen app.
const permission = (): NotificationPermission =>
  'Notification' in window ? Notification.permission : 'denied';

/** Lets the page paint before reminders are worked out, as a phone's native call does. A hidden tab delays timers, not this. */
function nextTask(): Promise<unknown> {
  const { port1, port2 } = new MessageChannel();
  port2.postMessage(null);
  return new Promise((resolve) => (port1.onmessage = resolve));
}

function popUp({ id, title, body }: Alarm): void {
  // The tag keeps several open tabs from showing one reminder several times.
  const options = { body, tag: id, requireInteraction: true };
  try {
    const popup = new Notification(title, options);
    popup.onclick = () => {
      window.focus();
      events?.onAnswer(id, 'open');
    };
    popups.set(id, popup);
  } catch {
    // Chrome on Android shows notifications only through a service worker.
    void navigator.serviceWorker.ready.then((worker) => worker.showNotification(title, options));
  }
}

function ringWhatIsDue(): void {
  const due = [...waiting.values()].filter(({ time }) => time <= Date.now()).sort((a, b) => a.time - b.time);
  for (const { id } of due) waiting.delete(id);
  waitForNext();
  if (due.length === 0) return;
  useRinging.setState(({ alarms }) => ({ alarms: [...alarms, ...due] }));
  if (permission() === 'granted') due.forEach(popUp);
  events?.onRing();
}

function waitForNext(): void {
  clearTimeout(timer);
  const waits = [...waiting.values()].map(({ time }) => time - Date.now());
  if (waits.length > 0) timer = setTimeout(ringWhatIsDue, Math.min(LONGEST_WAIT_MS, ...waits));
}

export const notifier: Notifier = {
  ringsInPage: true,
  permission: () => nextTask().then(() => PERMISSIONS[permission()]),
  askPermission: () => Notification.requestPermission(),
  openSettings: null,

  scheduledIds: () => Promise.resolve([...waiting.keys()]),
  schedule(alarm) {
    waiting.set(alarm.id, alarm);
    waitForNext();
    return Promise.resolve();
  },
  cancel: (id) => Promise.resolve(waiting.delete(id)),
  shownIds: () => Promise.resolve(useRinging.getState().alarms.map(({ id }) => id)),
  dismiss(id) {
    popups.get(id)?.close();
    popups.delete(id);
    useRinging.setState(({ alarms }) => ({ alarms: alarms.filter((alarm) => alarm.id !== id) }));
    return Promise.resolve();
  },

  listen(listeners) {
    events = listeners;
    return () => (events = null);
  },
};
