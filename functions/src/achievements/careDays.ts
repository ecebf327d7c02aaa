import {
  type CalendarDate,
  compareDates,
  type CountedCareDay,
  getDateParts,
  getUserCollectionPath,
} from "@gharsa/domain";

import type { Ledger } from "./ledger";

// `users/{uid}/careDays/{year}` holds a whole year, because the streak is
// computed from every care day and each document read is billed.

export async function readCareDays({
  firestore,
  transaction,
  uid,
}: Ledger): Promise<CountedCareDay[]> {
  const { docs } = await transaction.get(
    firestore.collection(getUserCollectionPath(uid, "careDays"))
  );
  return docs.flatMap((year) => year.get("days"));
}

function getYear(date: CalendarDate): number {
  return getDateParts(date).year;
}

/** Stores the years of `careDays` in which `changedDates` fall. */
export function writeCareDays(
  { firestore, transaction, uid }: Ledger,
  careDays: CountedCareDay[],
  changedDates: CalendarDate[]
): void {
  for (const year of new Set(changedDates.map(getYear))) {
    const days = careDays
      .filter(({ date }) => getYear(date) === year)
      .sort((first, second) => compareDates(first.date, second.date));
    const yearPath = `${getUserCollectionPath(uid, "careDays")}/${year}`;
    transaction.set(firestore.doc(yearPath), { days });
  }
}
