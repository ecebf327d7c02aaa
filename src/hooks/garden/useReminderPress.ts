import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";

import { useServices } from "@/context/ServicesContext";

/** Opens Garden when a reminder is tapped. A cold start opens it anyway. */
export function useReminderPress(): void {
  const { push } = useServices();
  const navigation = useNavigation();

  useEffect(
    () =>
      push.subscribeToPress(() =>
        navigation.navigate(
          "Tabs",
          { screen: "GardenTab", params: { screen: "Garden", pop: true } },
          { pop: true }
        )
      ),
    [push, navigation]
  );
}
