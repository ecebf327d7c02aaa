import type { ReactNode } from "react";
import { FormProvider, useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { FormScreen } from "@/components/navigation/FormScreen";
import { BilingualFields } from "@/components/staff/BilingualFields";
import { OfflineSaveNotice } from "@/components/staff/OfflineSaveNotice";
import { DateField, DeleteButton, FieldCard, TextField } from "@/components/ui";
import { useAppDispatch } from "@/hooks/useAppStore";
import { deleteChallenge } from "@/store/achievements/challengesApi";
import {
  MAX_CHALLENGE_DESCRIPTION_LENGTH,
  MAX_CHALLENGE_TITLE_LENGTH,
  type Challenge,
} from "@gharsa/domain";

import { ChallengePreview } from "./ChallengePreview";
import { CoverChoice } from "./CoverChoice";
import { useChallengeForm } from "./useChallengeForm";

interface ChallengeFormProps {
  /** Undefined for a new challenge. */
  challenge: Challenge | undefined;
  onDeleted: () => void;
}

export function ChallengeForm({
  challenge,
  onDeleted,
}: ChallengeFormProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { form, saveValues } = useChallengeForm(challenge);
  const { control } = form;
  const { field: cover } = useController({ control, name: "cover" });

  return (
    <FormScreen
      title={t(`achievements.editor.${challenge ? "editTitle" : "newTitle"}`)}
      form={form}
      onSave={saveValues}
      summary={<OfflineSaveNotice />}
    >
      <ChallengePreview control={control} />
      <CoverChoice value={cover.value} onChange={cover.onChange} />
      <FieldCard
        icon="camera-outline"
        title={t("achievements.editor.textSection")}
      >
        <FormProvider {...form}>
          <BilingualFields
            names={{ en: "titleEn", ar: "titleAr" }}
            labels={{
              en: t("achievements.editor.titleEn"),
              ar: t("achievements.editor.titleAr"),
            }}
            lengthLimit={MAX_CHALLENGE_TITLE_LENGTH}
          />
          <BilingualFields
            isMultiline
            names={{ en: "descriptionEn", ar: "descriptionAr" }}
            labels={{
              en: t("achievements.editor.descriptionEn"),
              ar: t("achievements.editor.descriptionAr"),
            }}
            lengthLimit={MAX_CHALLENGE_DESCRIPTION_LENGTH}
          />
        </FormProvider>
      </FieldCard>
      <FieldCard
        icon="calendar-outline"
        title={t("achievements.editor.rewardSection")}
      >
        <DateField
          control={control}
          name="firstDate"
          label={t("achievements.editor.firstDate")}
        />
        <DateField
          control={control}
          name="lastDate"
          label={t("achievements.editor.lastDate")}
        />
        <TextField
          control={control}
          name="points"
          label={t("achievements.editor.points")}
          hint={t("achievements.editor.pointsHint")}
          inputMode="numeric"
          enterKeyHint="done"
        />
      </FieldCard>
      {challenge && (
        <DeleteButton
          label={t("achievements.editor.delete")}
          confirmationTitle={t("achievements.editor.deleteTitle")}
          confirmationMessage={t("achievements.editor.deleteMessage")}
          onDelete={() =>
            dispatch(deleteChallenge(challenge.id)).then(onDeleted)
          }
        />
      )}
    </FormScreen>
  );
}
