import type {
  DueReminder,
  PermissionState,
  PushService,
} from "@/services/types";

/** Android refuses further trigger notifications. */
const MAX_PENDING_REMINDERS = 50;

export interface FakePushService extends PushService {
  /** The names of the methods called, in order. */
  calls: ("register" | "schedule" | "cancel")[];
  scheduledReminders: DueReminder[];
  /** `register` turns `undetermined` into `granted`. */
  permission: PermissionState;
  pressReminder(): void;
}

export function createFakePushService(
  permission: PermissionState
): FakePushService {
  const pressListeners = new Set<() => void>();

  const service: FakePushService = {
    calls: [],
    scheduledReminders: [],
    permission,
    pressReminder: () => pressListeners.forEach((listener) => listener()),
    getPermission: async () => service.permission,
    async register() {
      service.calls.push("register");
      if (service.permission === "undetermined") service.permission = "granted";
      return service.permission;
    },
    async schedule(_dailyAt8, dueList) {
      service.calls.push("schedule");
      if (dueList.length > MAX_PENDING_REMINDERS) {
        throw new Error(
          `dueList has ${dueList.length} reminders; the limit is ${MAX_PENDING_REMINDERS}.`
        );
      }
      service.scheduledReminders = dueList;
    },
    async cancel() {
      service.calls.push("cancel");
      service.scheduledReminders = [];
    },
    subscribeToPress(listener) {
      pressListeners.add(listener);
      return () => pressListeners.delete(listener);
    },
  };
  return service;
}
