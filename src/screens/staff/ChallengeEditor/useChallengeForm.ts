import { useState } from "react";
import { useForm, type UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { showToast } from "@/components/ui";
import { useServices } from "@/context/ServicesContext";
import { useAppDispatch, useAppSelector } from "@/hooks/useAppStore";
import { saveChallenge } from "@/store/achievements/challengesApi";
import { selectTimeZone, selectToday } from "@/store/device/deviceSlice";
import {
  addDays,
  type CalendarDate,
  type Challenge,
  type ChallengeFormInput,
  challengeFormSchema,
  type ChallengeFormValues,
  getChallengeDates,
  getChallengePeriod,
  getChallengePhase,
} from "@gharsa/domain";
import { zodResolver } from "@gharsa/libraries/zodResolver";

const DEFAULT_DURATION_DAYS = 7;

interface ChallengeFormState {
  form: UseFormReturn<ChallengeFormInput, unknown, ChallengeFormValues>;
  saveValues: (values: ChallengeFormValues) => Promise<void>;
}

function buildBlankInput(today: CalendarDate): ChallengeFormInput {
  return {
    titleAr: "",
    titleEn: "",
    descriptionAr: "",
    descriptionEn: "",
    cover: "sunflower",
    points: "50",
    firstDate: today,
    lastDate: addDays(today, DEFAULT_DURATION_DAYS - 1),
  };
}

export function useChallengeForm(
  challenge: Challenge | undefined
): ChallengeFormState {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { clock, createUuid } = useServices();
  const today = useAppSelector(selectToday);
  const timeZone = useAppSelector(selectTimeZone);
  // One id for the life of the form, so that a retry saves the same challenge.
  const [id] = useState(() => challenge?.id ?? createUuid());
  const form = useForm({
    resolver: zodResolver(challengeFormSchema),
    defaultValues: challenge
      ? {
          ...challenge,
          ...getChallengeDates(challenge, timeZone),
          points: String(challenge.points),
        }
      : buildBlankInput(today),
  });

  async function saveValues({
    firstDate,
    lastDate,
    ...content
  }: ChallengeFormValues): Promise<void> {
    const period = getChallengePeriod(
      { firstDate, lastDate },
      timeZone,
      challenge
    );
    await dispatch(saveChallenge({ id, ...content, ...period }));

    const phase = getChallengePhase(period, clock.getNow());
    await showToast({
      message: t("achievements.editor.saved", {
        phase: t(`achievements.challenges.phases.${phase}`),
      }),
    });
  }

  return { form, saveValues };
}
