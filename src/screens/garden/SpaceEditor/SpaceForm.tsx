import { type ReactNode, useState } from "react";
import { useController, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { FormScreen } from "@/components/navigation/FormScreen";
import {
  Card,
  DeleteButton,
  Field,
  PictureChoice,
  SegmentedControl,
  SwitchRow,
  TextField,
} from "@/components/ui";
import { getChangedFields } from "@/helpers/forms/getChangedFields";
import { useAppDispatch, useAppSelector } from "@/hooks/useAppStore";
import { selectPlantSummaries } from "@/store/garden/gardenSlice";
import {
  createSpace,
  deleteSpace,
  editSpace,
} from "@/store/garden/spaceThunks";
import {
  MAX_SPACE_NAME_LENGTH,
  type Space,
  SPACE_TYPES,
  type SpaceFormValues,
  spaceFormSchema,
  type SpaceType,
} from "@gharsa/domain";
import { zodResolver } from "@gharsa/libraries/zodResolver";

interface SpaceFormProps {
  /** Undefined for a new space. */
  space: Space | undefined;
}

export function SpaceForm({ space }: SpaceFormProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const plantCount = useAppSelector(
    (state) =>
      selectPlantSummaries(state).filter((plant) => plant.spaceId === space?.id)
        .length
  );
  const [defaultValues] = useState<SpaceFormValues>(
    space ?? {
      name: t("space.types.balcony"),
      type: "balcony",
      outdoor: true,
      hasRainCover: false,
    }
  );
  const form = useForm({
    resolver: zodResolver(spaceFormSchema),
    defaultValues,
  });
  const { control } = form;
  const { field: type } = useController({ control, name: "type" });
  const { field: outdoor } = useController({ control, name: "outdoor" });
  const { field: rainCover } = useController({ control, name: "hasRainCover" });

  /** The name follows the type until the gardener types their own. */
  function changeType(nextType: SpaceType): void {
    if (form.getValues("name") === t(`space.types.${type.value}`)) {
      form.setValue("name", t(`space.types.${nextType}`));
    }
    type.onChange(nextType);
  }

  return (
    <FormScreen
      title={t(space ? "space.editTitle" : "space.newTitle")}
      form={form}
      onSave={(values) =>
        dispatch(
          space
            ? editSpace(space.id, getChangedFields(defaultValues, values))
            : createSpace(values)
        )
      }
    >
      <PictureChoice
        label={t("space.type")}
        options={SPACE_TYPES.map((value) => ({
          value,
          label: t(`space.types.${value}`),
          artwork: `space-${value}`,
        }))}
        value={type.value}
        onChange={changeType}
      />
      <TextField
        control={control}
        name="name"
        label={t("space.name")}
        lengthLimit={MAX_SPACE_NAME_LENGTH}
        enterKeyHint="done"
        selectTextOnFocus
      />
      <Field
        label={t("space.placement")}
        hint={t(outdoor.value ? "space.outdoorHint" : "space.indoorHint")}
      >
        <SegmentedControl
          options={[
            { value: "outdoor", label: t("space.outdoor") },
            { value: "indoor", label: t("space.indoor") },
          ]}
          value={outdoor.value ? "outdoor" : "indoor"}
          onChange={(placement) => outdoor.onChange(placement === "outdoor")}
        />
      </Field>
      {outdoor.value && (
        <Card isList>
          <SwitchRow
            icon="umbrella-outline"
            title={t("space.rainCover")}
            subtitle={t("space.rainCoverHint")}
            value={rainCover.value}
            onChange={rainCover.onChange}
          />
        </Card>
      )}
      {space && (
        <DeleteButton
          label={t("space.delete.action")}
          confirmationTitle={t("space.delete.title", { name: space.name })}
          confirmationMessage={
            plantCount > 0
              ? t("space.delete.message", { count: plantCount })
              : t("space.delete.emptyMessage")
          }
          onDelete={() => dispatch(deleteSpace(space.id))}
        />
      )}
    </FormScreen>
  );
}
