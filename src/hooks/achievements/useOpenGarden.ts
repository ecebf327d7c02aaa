import { useNavigation } from "@react-navigation/native";

/** Returns a function that opens Garden from any tab. */
export function useOpenGarden(): () => void {
  const navigation = useNavigation();

  return () =>
    navigation.navigate("Tabs", {
      screen: "GardenTab",
      params: { screen: "Garden", pop: true },
    });
}
