import { useTranslation } from "react-i18next";

import { showToast } from "@/components/ui";
import { getGardenerName } from "@/helpers/community/getGardenerName";
import type { Gardener } from "@/helpers/community/types";
import { useRequestId } from "@/hooks/community/useRequestId";
import { useAppDispatch } from "@/hooks/useAppStore";
import { setSuspension } from "@/store/community/moderationThunks";

/** Returns a function that suspends `gardener`, or lifts the suspension. */
export function useSuspension(
  gardener: Gardener
): (isSuspended: boolean) => Promise<void> {
  const { t } = useTranslation();
  const sendWithRequestId = useRequestId();
  const dispatch = useAppDispatch();
  const userId = gardener.id;

  return async (isSuspended) => {
    await sendWithRequestId(`${userId}/${isSuspended}`, (actionId) =>
      dispatch(setSuspension({ actionId, userId, isSuspended }))
    );
    await showToast({
      message: t(
        `community.moderation.${isSuspended ? "suspended" : "lifted"}`,
        {
          name: getGardenerName(t, gardener),
        }
      ),
    });
  };
}
