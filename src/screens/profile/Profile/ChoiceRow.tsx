import { type ReactNode, useState } from "react";
import { View } from "react-native";

import {
  AppText,
  BottomSheet,
  type IconName,
  ListRow,
  Notice,
  RadioList,
  type RadioOption,
} from "@/components/ui";
import { useServices } from "@/context/ServicesContext";
import { useAsyncAction } from "@/hooks/ui/useAsyncAction";

import { styles } from "./styles";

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
  const { waitForModalDismissal } = useServices();
  const [isOpen, setIsOpen] = useState(false);
  const { runAction, errorMessage } = useAsyncAction(
    async (nextValue: Value) => {
      // `onSave` can reload the app, which must not happen under an open sheet.
      setIsOpen(false);
      await waitForModalDismissal();
      await onSave(nextValue);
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
      {errorMessage && (
        <View style={styles.rowNotice}>
          <Notice tone="error" message={errorMessage} />
        </View>
      )}
      {isOpen && (
        <BottomSheet title={title} onClose={() => setIsOpen(false)}>
          <AppText color="textSecondary">{message}</AppText>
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
