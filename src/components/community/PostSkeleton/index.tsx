import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card, Skeleton } from "@/components/ui";
import { RADII } from "@/theme";

import { styles } from "./styles";

export function PostSkeleton(): ReactNode {
  const { t } = useTranslation();

  return (
    <Card
      accessible
      role="progressbar"
      aria-label={t("common.loading")}
      style={styles.card}
    >
      <View style={styles.row}>
        <Skeleton width={40} height={40} radius={RADII.pill} />
        <View style={styles.lines}>
          <Skeleton width="45%" height={14} />
          <Skeleton width="25%" height={10} />
        </View>
      </View>
      <Skeleton height={260} radius={0} />
      <View style={styles.row}>
        <View style={styles.lines}>
          <Skeleton width="30%" height={22} />
          <Skeleton height={14} />
          <Skeleton width="60%" height={14} />
        </View>
      </View>
    </Card>
  );
}
