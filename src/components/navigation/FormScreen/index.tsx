import { useNavigation } from "@react-navigation/native";
import {
  type PropsWithChildren,
  type ReactNode,
  useEffect,
  useEffectEvent,
  useState,
} from "react";
import {
  type FieldValues,
  type UseFormReturn,
  useFormState,
} from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Button, Notice, Screen, ScreenContent } from "@/components/ui";
import { useAsyncAction } from "@/hooks/ui/useAsyncAction";

import { DiscardGuard } from "../DiscardGuard";
import { TopBar } from "../TopBar";

interface FormScreenProps<
  Values extends FieldValues,
  Output,
> extends PropsWithChildren {
  title: string;
  form: UseFormReturn<Values, unknown, Output>;
  submitLabel?: string;
  /** A rejection is shown above the button, and the form stays open. */
  onSave: (values: Output) => Promise<unknown>;
  /** Leaves the screen after a save. The default goes back. */
  onSaved?: () => void;
  dismissType?: "back" | "close";
  headerAction?: ReactNode;
  /** Stays in view above the button. */
  summary?: ReactNode;
}

/** A modal form that saves once, and asks before it discards edits. */
export function FormScreen<Values extends FieldValues, Output>({
  title,
  form,
  submitLabel,
  onSave,
  onSaved,
  dismissType = "close",
  headerAction,
  summary,
  children,
}: FormScreenProps<Values, Output>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isDirty } = useFormState({ control: form.control });
  const [isSaved, setIsSaved] = useState(false);

  const { runAction, isRunning, errorMessage } = useAsyncAction(
    form.handleSubmit(async (values) => {
      await onSave(values);
      setIsSaved(true);
    })
  );

  // An effect, because `DiscardGuard` is released only by a render.
  const leaveScreen = useEffectEvent(onSaved ?? navigation.goBack);
  useEffect(() => {
    if (isSaved) leaveScreen();
  }, [isSaved]);

  return (
    <Screen isModal>
      <TopBar title={title} dismissType={dismissType}>
        {headerAction}
      </TopBar>
      <ScreenContent
        footer={
          <>
            {errorMessage ? (
              <Notice tone="error" message={errorMessage} />
            ) : (
              summary
            )}
            <Button
              label={submitLabel ?? t("common.save")}
              isLoading={isRunning || isSaved}
              onPress={runAction}
            />
          </>
        }
      >
        {children}
      </ScreenContent>
      <DiscardGuard hasUnsavedEdits={isDirty && !isSaved} />
    </Screen>
  );
}
