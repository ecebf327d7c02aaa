import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppPressable, AppText } from "@/components/ui";
import { getGardenerName } from "@/helpers/community/getGardenerName";
import type { Gardener } from "@/helpers/community/types";

import { ElapsedTime } from "../ElapsedTime";
import { GardenerAvatar } from "../GardenerAvatar";

import { styles } from "./styles";

const AVATAR_SIZE = 40;

interface GardenerLabelProps {
  gardener: Gardener;
  /** Shown under the name as an elapsed time. */
  instant?: number;
}

/** A gardener's avatar and name. It fills the free width of a row. */
export function GardenerLabel({
  gardener,
  instant,
}: GardenerLabelProps): ReactNode {
  const { t } = useTranslation();

  return (
    <View style={styles.row}>
      <GardenerAvatar gardener={gardener} size={AVATAR_SIZE} />
      <View style={styles.texts}>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {getGardenerName(t, gardener)}
        </AppText>
        {instant !== undefined && <ElapsedTime instant={instant} />}
      </View>
    </View>
  );
}

/** A `GardenerLabel` that opens the gardener's profile. */
export function GardenerLink(props: GardenerLabelProps): ReactNode {
  const navigation = useNavigation();

  return (
    <AppPressable
      onPress={() =>
        navigation.navigate("GardenerProfile", { uid: props.gardener.id })
      }
      style={styles.row}
    >
      <GardenerLabel {...props} />
    </AppPressable>
  );
}
