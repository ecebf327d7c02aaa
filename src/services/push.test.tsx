import notifee, {
  AlarmType,
  AuthorizationStatus,
  EventType,
} from "@notifee/react-native";
import validateNotification from "@notifee/react-native/dist/validators/validateNotification";
import validateTrigger from "@notifee/react-native/dist/validators/validateTrigger";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { Platform } from "react-native";

import { addDays } from "@gharsa/domain";

import { createNotifeePushService } from "./push";

jest.mock("@notifee/react-native", () =>
  jest.requireActual("@notifee/react-native/jest-mock")
);

const CAIRO_OPTIONS = {
  timeZone: "Africa/Cairo",
  channelName: "Watering reminders",
};

const ANDROID_TRIGGER_LIMIT = 50;

let pendingTriggers;

function buildReminder(date, body = "Basil") {
  return { date, title: "1 plant needs water today", body };
}

function buildMonthOfReminders(firstDate) {
  return Array.from({ length: 30 }, (_, dayIndex) =>
    buildReminder(addDays(firstDate, dayIndex))
  );
}

function setAuthorization(authorizationStatus) {
  notifee.getNotificationSettings.mockResolvedValue({ authorizationStatus });
  notifee.requestPermission.mockResolvedValue({ authorizationStatus });
}

beforeEach(async () => {
  await AsyncStorage.clear();
  jest.useFakeTimers({ now: Date.parse("2027-10-27T12:00:00Z") });
  pendingTriggers = new Map();
  // Notifee's own validators reject what the library would reject on a phone.
  notifee.createTriggerNotification.mockImplementation(
    async (notification, trigger) => {
      validateNotification(notification);
      validateTrigger(trigger);
      pendingTriggers.set(notification.id, { notification, trigger });
      if (pendingTriggers.size > ANDROID_TRIGGER_LIMIT) {
        throw new Error(`${pendingTriggers.size} triggers are pending.`);
      }
    }
  );
  notifee.getTriggerNotificationIds.mockImplementation(async () => [
    ...pendingTriggers.keys(),
  ]);
  notifee.cancelTriggerNotification.mockImplementation(async (id) =>
    pendingTriggers.delete(id)
  );
});

describe("schedule", () => {
  it("fires at 08:00 local time on both sides of a clock change", async () => {
    await createNotifeePushService().schedule(CAIRO_OPTIONS, [
      buildReminder("2027-10-28"),
      buildReminder("2027-10-29"),
    ]);

    const instants = [...pendingTriggers.values()].map(({ trigger }) =>
      new Date(trigger.timestamp).toISOString()
    );
    expect(instants).toEqual([
      "2027-10-28T05:00:00.000Z",
      "2027-10-29T06:00:00.000Z",
    ]);
  });

  it("uses an alarm that needs no exact-alarm permission", async () => {
    await createNotifeePushService().schedule(CAIRO_OPTIONS, [
      buildReminder("2027-10-28"),
    ]);

    expect(pendingTriggers.get("2027-10-28").trigger.alarmManager).toEqual({
      type: AlarmType.SET_AND_ALLOW_WHILE_IDLE,
    });
  });

  it("gives Android a created channel, a small icon and a press action", async () => {
    await createNotifeePushService().schedule(CAIRO_OPTIONS, [
      buildReminder("2027-10-28"),
    ]);

    const [channel] = notifee.createChannel.mock.lastCall;
    expect(
      pendingTriggers.get("2027-10-28").notification.android
    ).toMatchObject({
      channelId: channel.id,
      smallIcon: "notification_icon",
      pressAction: { id: "default" },
    });
  });

  it("stays within Android's limit when all 30 mornings move", async () => {
    const push = createNotifeePushService();
    await push.schedule(CAIRO_OPTIONS, buildMonthOfReminders("2027-10-28"));
    const laterReminders = buildMonthOfReminders("2027-11-27");

    await push.schedule(CAIRO_OPTIONS, laterReminders);

    expect([...pendingTriggers.keys()]).toEqual(
      laterReminders.map(({ date }) => date)
    );
  });

  it("skips a morning that has passed", async () => {
    await createNotifeePushService().schedule(CAIRO_OPTIONS, [
      buildReminder("2027-10-27"),
      buildReminder("2027-10-28"),
    ]);

    expect([...pendingTriggers.keys()]).toEqual(["2027-10-28"]);
  });

  it("keeps only the last list when two calls overlap", async () => {
    const push = createNotifeePushService();

    await Promise.all([
      push.schedule(CAIRO_OPTIONS, [buildReminder("2027-10-28")]),
      push.schedule(CAIRO_OPTIONS, [buildReminder("2027-10-30")]),
    ]);

    expect([...pendingTriggers.keys()]).toEqual(["2027-10-30"]);
  });

  it.each([
    ["android", "&lt;Mint&gt; &amp; co"],
    ["ios", "<Mint> & co"],
  ])("keeps a nickname as text on %s", async (platform, expectedBody) => {
    const platformProperty = jest.replaceProperty(Platform, "OS", platform);

    await createNotifeePushService().schedule(CAIRO_OPTIONS, [
      buildReminder("2027-10-28", "<Mint> & co"),
    ]);

    platformProperty.restore();
    expect(pendingTriggers.get("2027-10-28").notification.body).toBe(
      expectedBody
    );
  });
});

it("cancels every reminder", async () => {
  const push = createNotifeePushService();
  await push.schedule(CAIRO_OPTIONS, [buildReminder("2027-10-28")]);

  await push.cancel();

  expect(pendingTriggers.size).toBe(0);
});

describe("getPermission", () => {
  it("is undetermined before the first request, although Android reports denied", async () => {
    setAuthorization(AuthorizationStatus.DENIED);

    expect(await createNotifeePushService().getPermission()).toBe(
      "undetermined"
    );
  });

  it.each([
    ["denied", AuthorizationStatus.DENIED],
    ["granted", AuthorizationStatus.AUTHORIZED],
  ])(
    "is %s after that answer to the request",
    async (expectedState, authorizationStatus) => {
      const push = createNotifeePushService();
      setAuthorization(authorizationStatus);

      await push.register();

      expect(await push.getPermission()).toBe(expectedState);
    }
  );
});

it("reports a tap that arrives while the app is in the background", async () => {
  const pressListener = jest.fn();
  createNotifeePushService().subscribeToPress(pressListener);
  const [handleBackgroundEvent] = notifee.onBackgroundEvent.mock.lastCall;

  await handleBackgroundEvent({ type: EventType.DELIVERED });
  await handleBackgroundEvent({ type: EventType.PRESS });

  expect(pressListener).toHaveBeenCalledTimes(1);
});
