import {
  AUTO_HIDE_REPORT_COUNT,
  type ModerationCase,
  type ReportReason,
  type ReportResolution,
} from "./moderationSchemas";

type CaseOutcome = Pick<ModerationCase, "hidden" | "status">;
type CaseState = CaseOutcome &
  Pick<ModerationCase, "reasonCounts" | "createdAt">;

export function countReports({
  reasonCounts,
}: Pick<ModerationCase, "reasonCounts">): number {
  return Object.values(reasonCounts).reduce((sum, count) => sum + count, 0);
}

/** A report on a resolved case opens it again, without the earlier reports. */
export function applyReport(
  previousState: CaseState | undefined,
  reason: ReportReason,
  now: number
): CaseState {
  const openState = previousState?.status === "open" ? previousState : null;
  const reasonCounts = {
    ...openState?.reasonCounts,
    [reason]: (openState?.reasonCounts[reason] ?? 0) + 1,
  };
  return {
    reasonCounts,
    status: "open",
    hidden: countReports({ reasonCounts }) >= AUTO_HIDE_REPORT_COUNT,
    createdAt: openState?.createdAt ?? now,
  };
}

/** `dismiss` reverses an automatic hiding, but not a moderator's. */
export function applyResolution(
  { status }: Pick<ModerationCase, "status">,
  resolution: ReportResolution
): CaseOutcome {
  const hidden =
    resolution === "hide" ||
    (resolution === "dismiss" && status === "actioned");
  return { hidden, status: hidden ? "actioned" : "dismissed" };
}
