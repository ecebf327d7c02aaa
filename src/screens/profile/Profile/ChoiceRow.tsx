import { type ReactNode, useState } from "react";

import { RadioList, type RadioOption } from "@/components/profile/RadioList";
import {
  AppText,
  BottomSheet,
  type IconName,
  ListRow,
  Notice,
} from "@/components/ui";
import { useAsyncAction } from "@/hooks/ui/useAsyncAction";

interface ChoiceRowProps<Value> {
  icon: IconName;
  title: string;
  subtitle: string | undefined;
  /** Says what the choice affects. */
  message: string;
  options: RadioOption<Value>[];
  value: Value;
  onSave: (value: Value) => Promise<void>;
}

/** A setting whose options open in a sheet. Choosing one saves it. */
export function ChoiceRow<Value>({
  icon,
  title,
  subtitle,
  message,
  options,
  value,
  onSave,
}: ChoiceRowProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const { runAction, errorMessage } = useAsyncAction(
    async (nextValue: Value) => {
      await onSave(nextValue);
      setIsOpen(false);
    }
  );

  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        subtitle={subtitle}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <BottomSheet title={title} onClose={() => setIsOpen(false)}>
          <AppText color="textSecondary">{message}</AppText>
          {errorMessage && <Notice tone="error" message={errorMessage} />}
          <RadioList
            label={title}
            options={options}
            value={value}
            onChange={runAction}
          />
        </BottomSheet>
      )}
    </>
  );
}
