import { useEffect, useState } from "react";

import { useAppDispatch, useAppSelector } from "@/hooks/useAppStore";
import {
  selectOnboardingStep,
  skipAnsweredSteps,
} from "@/store/auth/onboardingThunks";
import { selectIsOnline } from "@/store/device/deviceSlice";
import { selectProfile } from "@/store/profile/profileSlice";
import { selectSyncStatus } from "@/store/sync/syncSlice";
import type { RootState } from "@/store/types";

const PROFILE_RESTORE_TIMEOUT_MS = 5000;

function selectIsAwaitingProfile(state: RootState): boolean {
  const { hasRestored, phase } = selectSyncStatus(state);
  return (
    selectOnboardingStep(state) === "name" &&
    selectIsOnline(state) &&
    !hasRestored &&
    phase !== "failed"
  );
}

/**
 * Lets the first sync answer onboarding for a returning user. Returns true
 * while it is worth waiting for: until it ends, fails or times out.
 */
export function useProfileRestore(): boolean {
  const dispatch = useAppDispatch();
  const isAwaitingProfile = useAppSelector(selectIsAwaitingProfile);
  const hasName = useAppSelector(
    (state) => selectProfile(state).displayName !== undefined
  );
  // Never true again, or a retried sync would unmount the name being typed.
  const [isWaiting, setIsWaiting] = useState(true);
  if (isWaiting && !isAwaitingProfile) setIsWaiting(false);

  useEffect(() => {
    const timer = setTimeout(
      () => setIsWaiting(false),
      PROFILE_RESTORE_TIMEOUT_MS
    );
    return () => clearTimeout(timer);
  }, []);

  useEffect(() => {
    if (hasName) void dispatch(skipAnsweredSteps());
  }, [hasName, dispatch]);

  return isWaiting;
}
