import {
  type PropsWithChildren,
  type ReactNode,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from "react";
import {
  type FieldValues,
  FormProvider,
  type UseFormReturn,
  useFormState,
} from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";

import { FormScreen } from "@/components/navigation/FormScreen";
import { OfflineSaveNotice } from "@/components/staff/OfflineSaveNotice";
import { Notice } from "@/components/ui";
import { type EditOverlap, mergeEdits } from "@/helpers/editor/mergeEdits";
import { BackendError } from "@/helpers/errors/BackendError";
import type * as z from "@gharsa/libraries/zod";

import { ConflictSheet } from "./ConflictSheet";

interface Conflict<Values, Content> {
  current: Content;
  merged: Values;
  overlaps: EditOverlap[];
}

interface ContentFormScreenProps<
  Values extends FieldValues,
  Output,
  Content,
> extends PropsWithChildren {
  title: string;
  form: UseFormReturn<Values, unknown, Output>;
  /** Null for new content. A newer value refills a form that has no edits. */
  content: Content | null;
  contentSchema: z.ZodType<Content>;
  getFormInput: (content: Content | null) => Values;
  fieldLabels: Record<keyof Values, string>;
  onSave: (fields: Output, expected: Content | null) => Promise<unknown>;
  headerAction?: ReactNode;
}

/** A `FormScreen` that offers a merge when its save meets a newer edit. */
export function ContentFormScreen<Values extends FieldValues, Output, Content>({
  form,
  content,
  contentSchema,
  getFormInput,
  fieldLabels,
  onSave,
  children,
  ...screenProps
}: ContentFormScreenProps<Values, Output, Content>): ReactNode {
  const { t } = useTranslation();
  const { errors, isDirty } = useFormState({ control: form.control });
  const expectedRef = useRef(content);
  const [conflict, setConflict] = useState<Conflict<Values, Content> | null>(
    null
  );
  const [resolutionCount, setResolutionCount] = useState(0);

  function loadContent(current: Content | null): void {
    form.reset(getFormInput(current));
    expectedRef.current = current;
  }

  const loadIfUnedited = useEffectEvent((current: Content | null) => {
    if (!isDirty && current !== expectedRef.current) loadContent(current);
  });
  useEffect(() => loadIfUnedited(content), [content]);

  async function saveFields(fields: Output): Promise<void> {
    try {
      await onSave(fields, expectedRef.current);
    } catch (error) {
      if (
        error instanceof BackendError &&
        error.details.code === "editConflict"
      ) {
        showConflict(contentSchema.parse(error.details.current));
      }
      throw error;
    }
  }

  function showConflict(current: Content): void {
    Keyboard.dismiss();
    setConflict({
      current,
      ...mergeEdits({
        base: getFormInput(expectedRef.current),
        local: form.getValues(),
        remote: getFormInput(current),
      }),
    });
  }

  function resolveConflict(current: Content, merged?: Values): void {
    loadContent(current);
    // The form stays dirty, so leaving it still asks.
    if (merged) form.reset(merged, { keepDefaultValues: true });
    setConflict(null);
    setResolutionCount(resolutionCount + 1);
  }

  return (
    <FormProvider {...form}>
      <FormScreen
        {...screenProps}
        // A new instance drops the refused save's error, and starts at the top.
        key={resolutionCount}
        form={form}
        onSave={saveFields}
        summary={
          Object.keys(errors).length > 0 ? (
            <Notice tone="error" message={t("editor.invalidForm")} />
          ) : (
            <OfflineSaveNotice />
          )
        }
      >
        {resolutionCount > 0 && (
          <Notice tone="primary" message={t("editor.conflict.resolved")} />
        )}
        {children}
      </FormScreen>
      {conflict && (
        <ConflictSheet
          overlaps={conflict.overlaps}
          formatFieldName={(field) => fieldLabels[field as keyof Values]}
          onMerge={() => resolveConflict(conflict.current, conflict.merged)}
          onDiscard={() => resolveConflict(conflict.current)}
          onClose={() => setConflict(null)}
        />
      )}
    </FormProvider>
  );
}
