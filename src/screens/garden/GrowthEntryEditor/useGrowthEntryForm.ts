import { useEffect, useState } from "react";
import {
  useForm,
  type UseFormReturn,
  useFormState,
  useWatch,
} from "react-hook-form";

import { useServices } from "@/context/ServicesContext";
import type { StoredGrowthEntry } from "@/helpers/database";
import { getChangedFields } from "@/helpers/forms/getChangedFields";
import { resolvePhotoUri } from "@/helpers/photos/resolvePhotoUri";
import { useAppDispatch, useAppSelector } from "@/hooks/useAppStore";
import { selectToday } from "@/store/device/deviceSlice";
import {
  createGrowthEntry,
  editGrowthEntry,
} from "@/store/garden/growthThunks";
import type { PhotoChange } from "@/store/garden/photoThunks";
import {
  createGrowthEntryFormSchema,
  type GrowthEntryFormInput,
  type GrowthEntryFormValues,
} from "@gharsa/domain";
import * as z from "@gharsa/libraries/zod";
import { zodResolver } from "@gharsa/libraries/zodResolver";

// A form field, so that replacing one photo with another makes the form dirty.
const photoFieldSchema = z.object({ photoChange: z.custom<PhotoChange>() });

type FormInput = GrowthEntryFormInput & z.infer<typeof photoFieldSchema>;
type FormValues = GrowthEntryFormValues & z.infer<typeof photoFieldSchema>;

interface GrowthEntryForm {
  form: UseFormReturn<FormInput, unknown, FormValues>;
  photoUri: string | null;
  /** The file is copied to durable storage only by `saveEntry`. */
  setPhotoUri: (sourceUri: string | null) => void;
  saveEntry: (values: FormValues) => Promise<void>;
}

/** `entry` is undefined for a new entry. */
export function useGrowthEntryForm(
  plantId: string,
  entry: StoredGrowthEntry | undefined
): GrowthEntryForm {
  const services = useServices();
  const dispatch = useAppDispatch();
  const today = useAppSelector(selectToday);
  const [initialEntry] = useState(entry);
  const form = useForm<FormInput, unknown, FormValues>({
    resolver: zodResolver(
      createGrowthEntryFormSchema(today).and(photoFieldSchema)
    ),
    defaultValues: {
      at: initialEntry?.at ?? today,
      heightCm: String(initialEntry?.heightCm ?? ""),
      note: initialEntry?.note ?? "",
      hasPhoto: Boolean(initialEntry?.photo),
      photoChange: { kind: "keep" },
    },
  });
  const { control, setValue, trigger } = form;
  const { isSubmitted } = useFormState({ control });
  const [photoChange, hasPhoto, note] = useWatch({
    control,
    name: ["photoChange", "hasPhoto", "note"],
  });

  // An empty entry is reported on `heightCm`, and a photo or a note corrects it.
  useEffect(() => {
    if (isSubmitted) void trigger("heightCm");
  }, [hasPhoto, note, isSubmitted, trigger]);

  function getPhotoUri(): string | null {
    if (photoChange.kind === "replace") return photoChange.sourceUri;
    if (photoChange.kind === "remove" || !entry?.photo) return null;
    return resolvePhotoUri(services, entry.photo, "full");
  }

  function setPhotoUri(sourceUri: string | null): void {
    setValue("hasPhoto", sourceUri !== null);
    setValue(
      "photoChange",
      sourceUri === null ? { kind: "remove" } : { kind: "replace", sourceUri },
      { shouldDirty: true }
    );
  }

  function saveEntry({ photoChange, ...values }: FormValues): Promise<void> {
    if (!initialEntry) {
      return dispatch(createGrowthEntry(plantId, values, photoChange));
    }
    const fields = getChangedFields(initialEntry, values);
    return dispatch(editGrowthEntry(initialEntry.id, fields, photoChange));
  }

  return { form, photoUri: getPhotoUri(), setPhotoUri, saveEntry };
}
