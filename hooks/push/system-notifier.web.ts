import type { Notifier, Permission } from './notifier';

const tapListeners = new Set<(path: string) => void>();

const permissionOf = (answer: NotificationPermission): Permission =>
  answer === 'default' ? 'undetermined' : answer;

const browserNotifier: Notifier = {
  readPermission: async () => permissionOf(Notification.permission),
  askPermission: async () => permissionOf(await Notification.requestPermission()),
  deviceToken: async () => null,
  show: async ({ title, body, path }) => {
    new Notification(title, { body, icon: '/favicon.ico' }).addEventListener('click', () => {
      window.focus();
      for (const open of tapListeners) open(path);
    });
  },
  onTap: (open) => {
    tapListeners.add(open);
    return () => void tapListeners.delete(open);
  },
};

/** Null in a browser that has no notifications, such as Safari on an iPhone. */
export const systemNotifier = 'Notification' in globalThis ? browserNotifier : null;
