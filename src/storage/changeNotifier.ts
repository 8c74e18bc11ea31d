export interface ChangeNotifier {
  /** Calls `notify` at once, or once at the end of the current batch. */
  notifyChange(notify: () => void): void;
  /** Subscribers read a whole collection on every notification, so bulk changes go through this. */
  batchChanges(applyChanges: () => void): void;
}

export function createChangeNotifier(): ChangeNotifier {
  let deferredNotifications: Set<() => void> | null = null;
  return {
    notifyChange(notify) {
      if (deferredNotifications) deferredNotifications.add(notify);
      else notify();
    },
    batchChanges(applyChanges) {
      if (deferredNotifications) return applyChanges();
      const notifications = new Set<() => void>();
      deferredNotifications = notifications;
      try {
        applyChanges();
      } finally {
        deferredNotifications = null;
        notifications.forEach((notify) => notify());
      }
    },
  };
}
