import type { ReactNode } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { FormScreen } from "@/components/navigation/FormScreen";
import { DateField, DeleteButton, TextField } from "@/components/ui";
import { useAppDispatch } from "@/hooks/useAppStore";
import { deleteChallenge } from "@/store/achievements/challengesApi";
import {
  MAX_CHALLENGE_DESCRIPTION_LENGTH,
  MAX_CHALLENGE_TITLE_LENGTH,
  type Challenge,
} from "@gharsa/domain";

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
  const titleProps = { control, lengthLimit: MAX_CHALLENGE_TITLE_LENGTH };
  const descriptionProps = {
    control,
    lengthLimit: MAX_CHALLENGE_DESCRIPTION_LENGTH,
    multiline: true,
  };

  return (
    <FormScreen
      title={t(`achievements.editor.${challenge ? "editTitle" : "newTitle"}`)}
      form={form}
      onSave={saveValues}
    >
      <CoverChoice value={cover.value} onChange={cover.onChange} />
      <TextField
        {...titleProps}
        name="titleAr"
        label={t("achievements.editor.titleAr")}
        isRightToLeft
      />
      <TextField
        {...descriptionProps}
        name="descriptionAr"
        label={t("achievements.editor.descriptionAr")}
        isRightToLeft
      />
      <TextField
        {...titleProps}
        name="titleEn"
        label={t("achievements.editor.titleEn")}
        isLeftToRight
      />
      <TextField
        {...descriptionProps}
        name="descriptionEn"
        label={t("achievements.editor.descriptionEn")}
        isLeftToRight
      />
      <TextField
        control={control}
        name="points"
        label={t("achievements.editor.points")}
        hint={t("achievements.editor.pointsHint")}
        inputMode="numeric"
        enterKeyHint="done"
      />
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
