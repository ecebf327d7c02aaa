import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ListSection } from "@/components/profile/ListSection";
import { AppText, BottomSheet, Button, ListRow, Notice } from "@/components/ui";
import type { EditOverlap } from "@/helpers/editor/mergeEdits";
import type {
  BadgeFormInput,
  CatalogPlantFormInput,
  ProductFormInput,
  TipFormInput,
} from "@gharsa/domain";

type FieldName =
  | keyof BadgeFormInput
  | keyof CatalogPlantFormInput
  | keyof ProductFormInput
  | keyof TipFormInput;

/** Their values can be identifiers, such as `nonToxic`, which are not shown. */
const CHOICE_FIELDS: string[] = [
  "artwork",
  "catalogPlantId",
  "category",
  "difficulty",
  "heatTolerance",
  "humanToxicity",
  "pairs",
  "petToxicity",
  "rule",
  "saltTolerance",
  "sun",
] satisfies FieldName[];

interface ConflictSheetProps {
  overlaps: EditOverlap[];
  formatFieldName: (field: string) => string;
  onMerge: () => void;
  onDiscard: () => void;
  onClose: () => void;
}

export function ConflictSheet({
  overlaps,
  formatFieldName,
  onMerge,
  onDiscard,
  onClose,
}: ConflictSheetProps): ReactNode {
  const { t } = useTranslation();

  return (
    <BottomSheet
      title={t("editor.conflict.title")}
      onClose={onClose}
      footer={
        <>
          <Button label={t("editor.conflict.merge")} onPress={onMerge} />
          <Button
            variant="destructiveText"
            size="compact"
            label={t("editor.conflict.discard")}
            onPress={onDiscard}
          />
        </>
      }
    >
      <AppText color="textSecondary">{t("editor.conflict.message")}</AppText>
      {overlaps.length === 0 ? (
        <Notice
          tone="primary"
          icon="checkmark-circle"
          message={t("editor.conflict.noOverlap")}
        />
      ) : (
        <ListSection
          title={t("editor.conflict.overlapTitle")}
          hint={t("editor.conflict.overlapHint")}
        >
          {overlaps.map(({ field, remoteValue }, index) => (
            <ListRow
              key={index}
              icon="create-outline"
              tone="warning"
              title={formatFieldName(field)}
              subtitle={
                typeof remoteValue === "string" &&
                remoteValue !== "" &&
                !CHOICE_FIELDS.includes(field)
                  ? t("editor.conflict.remoteValue", { text: remoteValue })
                  : undefined
              }
            />
          ))}
        </ListSection>
      )}
    </BottomSheet>
  );
}
