import notifee, {
  AlarmType,
  AndroidStyle,
  AuthorizationStatus,
  type Event,
  EventType,
  type NotificationSettings,
  TriggerType,
} from "@notifee/react-native";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { Platform } from "react-native";
import escapeHtml from "validator/lib/escape";

import { LIGHT_PALETTE } from "@/theme/colors";
import { getReminderInstant } from "@gharsa/domain";
import { Mutex } from "@gharsa/libraries/asyncMutex";

import type { DueReminder, PushService } from "./types";

const CHANNEL_ID = "watering";
const SMALL_ICON_RESOURCE = "notification_icon";
/** Android 13 reports "denied" before the first request too. */
const PERMISSION_REQUESTED_KEY = "notificationPermissionRequested";

function isAuthorized({ authorizationStatus }: NotificationSettings): boolean {
  return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
}

/** Android renders a notification's text as HTML, and nicknames are in it. */
function escapeBody(body: string): string {
  return Platform.OS === "android" ? escapeHtml(body) : body;
}

/** The date is the id, so this overwrites that morning's earlier reminder. */
async function scheduleReminder(
  { date, title, body }: DueReminder,
  timeZone: string
): Promise<void> {
  const timestamp = getReminderInstant(date, timeZone);
  // 08:00 can pass after the list is built, and Notifee throws for a past time.
  if (timestamp <= Date.now()) return;

  await notifee.createTriggerNotification(
    {
      id: date,
      title,
      body: escapeBody(body),
      android: {
        channelId: CHANNEL_ID,
        smallIcon: SMALL_ICON_RESOURCE,
        color: LIGHT_PALETTE.primary,
        pressAction: { id: "default" },
        style: { type: AndroidStyle.BIGTEXT, text: escapeBody(body) },
      },
      ios: { sound: "default" },
    },
    {
      type: TriggerType.TIMESTAMP,
      timestamp,
      // An exact alarm needs a permission, and is dropped silently without it.
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    }
  );
}

/** Notifee's cancel-all resolves early and can erase reminders created next. */
async function cancelRemindersExcept(retainedIds: string[]): Promise<void> {
  const scheduledIds = await notifee.getTriggerNotificationIds();
  const obsoleteIds = scheduledIds.filter((id) => !retainedIds.includes(id));
  await Promise.all(
    obsoleteIds.map((id) => notifee.cancelTriggerNotification(id))
  );
}

/** Call once, from the entry point: Notifee keeps one background handler. */
export function createNotifeePushService(): PushService {
  const scheduleMutex = new Mutex();
  const pressListeners = new Set<() => void>();

  async function handleEvent({ type }: Event): Promise<void> {
    if (type === EventType.PRESS)
      pressListeners.forEach((listener) => listener());
  }
  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return {
    async getPermission() {
      if (isAuthorized(await notifee.getNotificationSettings()))
        return "granted";
      const wasRequested = await AsyncStorage.getItem(PERMISSION_REQUESTED_KEY);
      return wasRequested ? "denied" : "undetermined";
    },

    async register() {
      await AsyncStorage.setItem(PERMISSION_REQUESTED_KEY, "true");
      return isAuthorized(await notifee.requestPermission())
        ? "granted"
        : "denied";
    },

    schedule: ({ timeZone, channelName }, dueList) =>
      scheduleMutex.runExclusive(async () => {
        await notifee.createChannel({
          id: CHANNEL_ID,
          name: channelName,
          sound: "default",
        });
        // Cancels first: both lists together can exceed Android's 50 triggers.
        await cancelRemindersExcept(dueList.map(({ date }) => date));
        await Promise.all(
          dueList.map((reminder) => scheduleReminder(reminder, timeZone))
        );
      }),

    cancel: () => scheduleMutex.runExclusive(() => cancelRemindersExcept([])),

    subscribeToPress(listener) {
      pressListeners.add(listener);
      return () => pressListeners.delete(listener);
    },
  };
}
