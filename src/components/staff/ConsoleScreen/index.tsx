import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";

import { TopBar } from "@/components/navigation/TopBar";
import { Button, Screen, SegmentedControl } from "@/components/ui";
import { useBottomInset } from "@/hooks/ui/useBottomInset";

import { styles } from "./styles";

interface ConsoleScreenProps<Section extends string> extends PropsWithChildren {
  title: string;
  headerAction?: ReactNode;
  sections: { value: Section; label: string }[];
  section: Section;
  onSectionChange: (section: Section) => void;
  addAction: { label: string; onPress: () => void } | null;
}

/** A staff console: tabs, the open tab's list, and a button that adds to it. */
export function ConsoleScreen<Section extends string>({
  title,
  headerAction,
  sections,
  section,
  onSectionChange,
  addAction,
  children,
}: ConsoleScreenProps<Section>): ReactNode {
  const bottomInset = useBottomInset();

  return (
    <Screen>
      <TopBar title={title}>{headerAction}</TopBar>
      <View style={styles.control}>
        <SegmentedControl
          role="tab"
          options={sections}
          value={section}
          onChange={onSectionChange}
        />
      </View>
      {children}
      {addAction && (
        <View style={[styles.footer, { marginBottom: bottomInset }]}>
          <Button icon="add" {...addAction} />
        </View>
      )}
    </Screen>
  );
}
