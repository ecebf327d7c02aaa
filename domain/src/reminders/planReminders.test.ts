import { addDays } from "../calendar/dates";
import {
  CAIRO_TIME_ZONE,
  getCairoInstant,
  MONDAY,
  SUNDAY,
  THURSDAY,
  TUESDAY,
} from "../test-utils/weather";

import { getReminderInstant, planReminders } from "./planReminders";

const timeZone = CAIRO_TIME_ZONE;
const EARLY_MONDAY = getCairoInstant(MONDAY, 7, 30);

function planReminderDates(dueDate: string, now = EARLY_MONDAY) {
  const plants = [{ id: "basil", dueDate }];
  return planReminders({ plants, now, timeZone }).map(({ date }) => date);
}

describe("planReminders", () => {
  it("plans nothing for an empty garden", () => {
    expect(planReminders({ plants: [], now: EARLY_MONDAY, timeZone })).toEqual(
      []
    );
  });

  it("repeats on 30 consecutive mornings from the due date", () => {
    expect(planReminderDates(THURSDAY)).toEqual(
      Array.from({ length: 30 }, (_, dayIndex) => addDays(THURSDAY, dayIndex))
    );
  });

  it("reaches a plant due in 36 days", () => {
    const dueDate = addDays(MONDAY, 36);
    expect(planReminderDates(dueDate)[0]).toBe(dueDate);
  });

  it("includes this morning before 08:00", () => {
    expect(planReminderDates(MONDAY)[0]).toBe(MONDAY);
  });

  it("starts tomorrow from 08:00 on", () => {
    expect(planReminderDates(SUNDAY, getCairoInstant(MONDAY, 8))[0]).toBe(
      TUESDAY
    );
  });

  it("omits this morning once the only due plant is watered at 07:30", () => {
    expect(planReminderDates(THURSDAY)).not.toContain(MONDAY);
  });

  it("lists the plants due by each morning, most overdue first", () => {
    const plants = [
      { id: "lemon", dueDate: TUESDAY },
      { id: "mint", dueDate: MONDAY },
      { id: "basil", dueDate: SUNDAY },
    ];
    const reminders = planReminders({ plants, now: EARLY_MONDAY, timeZone });
    expect(reminders.slice(0, 2)).toEqual([
      { date: MONDAY, plantIds: ["basil", "mint"] },
      { date: TUESDAY, plantIds: ["basil", "mint", "lemon"] },
    ]);
  });
});

describe("getReminderInstant", () => {
  it.each([
    ["2027-10-28", "2027-10-28T05:00Z"],
    ["2027-10-29", "2027-10-29T06:00Z"],
  ])("is 08:00 in Cairo on %s", (date, expected) => {
    expect(getReminderInstant(date, timeZone)).toBe(Date.parse(expected));
  });
});
