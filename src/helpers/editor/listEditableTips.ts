import {
  type CalendarDate,
  type DailyTip,
  normalizeSearchText,
} from "@gharsa/domain";

/** Tips that contain `query`: upcoming dates, the rotation, then past dates. */
export function listEditableTips(
  tips: DailyTip[],
  query: string,
  today: CalendarDate
): DailyTip[] {
  const searchText = normalizeSearchText(query);
  const upcomingTips: DailyTip[] = [];
  const rotationTips: DailyTip[] = [];
  const pastTips: DailyTip[] = [];

  for (const tip of tips) {
    if (
      !normalizeSearchText(`${tip.textEn} ${tip.textAr}`).includes(searchText)
    )
      continue;
    if (tip.date === null) rotationTips.push(tip);
    else if (tip.date >= today) upcomingTips.push(tip);
    else pastTips.push(tip);
  }
  return [
    ...upcomingTips.sort(compareDates),
    ...rotationTips,
    ...pastTips.sort(compareDates),
  ];
}

function compareDates(first: DailyTip, second: DailyTip): number {
  return (first.date ?? "") < (second.date ?? "") ? -1 : 1;
}
