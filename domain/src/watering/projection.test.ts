import {
  FRIDAY,
  MONDAY,
  SATURDAY,
  SUNDAY,
  THURSDAY,
  TUESDAY,
  WEDNESDAY,
} from "../test-utils/weather";

import { planAbsence, projectWateringDates } from "./projection";

const WEEK = { today: SUNDAY, fromDate: SUNDAY, toDate: SATURDAY };

describe("projectWateringDates", () => {
  it("repeats the interval from the due date through toDate", () => {
    const dates = projectWateringDates({
      ...WEEK,
      dueDate: TUESDAY,
      intervalDays: 2,
    });
    expect(dates).toEqual([TUESDAY, THURSDAY, SATURDAY]);
  });

  it("counts an overdue plant as watered today", () => {
    const dates = projectWateringDates({
      ...WEEK,
      dueDate: "2027-05-15",
      intervalDays: 4,
    });
    expect(dates).toEqual([SUNDAY, THURSDAY]);
  });

  it("omits the waterings before fromDate", () => {
    const dates = projectWateringDates({
      ...WEEK,
      fromDate: THURSDAY,
      dueDate: MONDAY,
      intervalDays: 2,
    });
    expect(dates).toEqual([FRIDAY]);
  });

  it("is empty for a plant due after the range", () => {
    const dates = projectWateringDates({
      ...WEEK,
      dueDate: "2027-05-23",
      intervalDays: 10,
    });
    expect(dates).toEqual([]);
  });
});

describe("planAbsence", () => {
  it("groups plants by date, in order, without empty dates", () => {
    const plants = [
      { id: "lemon", dueDate: WEDNESDAY, intervalDays: 7 },
      { id: "basil", dueDate: MONDAY, intervalDays: 2 },
    ];
    expect(planAbsence({ ...WEEK, plants })).toEqual([
      { date: MONDAY, plantIds: ["basil"] },
      { date: WEDNESDAY, plantIds: ["lemon", "basil"] },
      { date: FRIDAY, plantIds: ["basil"] },
    ]);
  });

  it("keeps the interval of each plant that shares a due date", () => {
    const dueDate = "2027-05-16";

    const days = planAbsence({
      plants: [
        { id: "mint", dueDate, intervalDays: 2 },
        { id: "lemon", dueDate, intervalDays: 3 },
      ],
      today: dueDate,
      fromDate: "2027-05-17",
      toDate: "2027-05-19",
    });

    expect(days).toEqual([
      { date: "2027-05-18", plantIds: ["mint"] },
      { date: "2027-05-19", plantIds: ["lemon"] },
    ]);
  });
});
