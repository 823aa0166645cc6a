import type { Permission, SystemAlerts, TappedAlert } from './system-alerts-interface';

const PERMISSIONS: Record<NotificationPermission, Permission> = {
  granted: 'granted',
  default: 'askable',
  denied: 'denied',
};

const showing = new Set<Notification>();
const tapHandlers = new Set<(alert: TappedAlert) => void>();

export const systemAlerts: SystemAlerts = {
  // Safari on a phone has no notifications in a tab.
  readPermission: () => Promise.resolve('Notification' in window ? PERMISSIONS[Notification.permission] : 'denied'),

  async askPermission() {
    await Notification.requestPermission();
  },

  async show(payload) {
    const notification = new Notification(payload.title, { body: payload.body, tag: payload.id });
    showing.add(notification);
    notification.addEventListener('close', () => showing.delete(notification));
    notification.addEventListener('click', () => {
      window.focus();
      notification.close();
      for (const handler of tapHandlers) handler(payload);
    });
  },

  onTap(handler) {
    tapHandlers.add(handler);
    return () => tapHandlers.delete(handler);
  },

  async clear() {
    for (const notification of showing) notification.close();
  },
};
