import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { TopBar } from "@/components/navigation/TopBar";
import { CityResults } from "@/components/profile/CityResults";
import { DeviceLocationNotice } from "@/components/profile/DeviceLocationNotice";
import { LocationCard } from "@/components/profile/LocationCard";
import {
  Button,
  Notice,
  Screen,
  ScreenContent,
  SearchField,
} from "@/components/ui";
import { useDeviceLocation } from "@/hooks/profile/useDeviceLocation";
import { useAsyncAction } from "@/hooks/ui/useAsyncAction";
import { useSearchQuery } from "@/hooks/ui/useSearchQuery";
import { useAppDispatch, useAppSelector } from "@/hooks/useAppStore";
import { saveCity } from "@/store/profile/locationThunks";
import { selectLocation } from "@/store/profile/profileSlice";
import type { City } from "@gharsa/domain";

import { styles } from "./styles";

/** Longer than a local search's delay, because each query is a request. */
const SEARCH_DELAY_MS = 300;

export function LocationEditorScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const location = useAppSelector(selectLocation);
  const { text, query, setText } = useSearchQuery(SEARCH_DELAY_MS);
  const deviceLocation = useDeviceLocation();
  const [isCitySaved, setIsCitySaved] = useState(false);
  const saveAction = useAsyncAction(async (city: City) => {
    await dispatch(saveCity(city));
    setIsCitySaved(true);
  });

  const isSaved = isCitySaved || deviceLocation.status === "found";

  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  return (
    <Screen isModal>
      <TopBar title={t("profile.location.title")} dismissType="close" />
      <View style={styles.search}>
        <SearchField
          label={t("profile.citySearch.label")}
          value={text}
          onChangeText={setText}
          autoFocus
        />
      </View>
      <ScreenContent>
        <View style={styles.body}>
          {saveAction.errorMessage && (
            <Notice tone="error" message={saveAction.errorMessage} />
          )}
          {query === "" && (
            <>
              <Button
                variant="secondary"
                size="compact"
                icon="locate"
                label={t("profile.location.useDevice")}
                isLoading={deviceLocation.isLocating}
                onPress={deviceLocation.requestLocation}
              />
              <DeviceLocationNotice deviceLocation={deviceLocation} />
              {location && <LocationCard location={location} />}
            </>
          )}
          <CityResults
            query={query}
            onSelect={saveAction.runAction}
            onClear={() => setText("")}
          />
        </View>
      </ScreenContent>
    </Screen>
  );
}
