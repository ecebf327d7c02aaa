import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Linking, Platform, View } from "react-native";

import { Button, Notice } from "@/components/ui";
import { useAsyncAction } from "@/hooks/ui/useAsyncAction";
import { useLanguage } from "@/hooks/ui/useLanguage";
import { cleanText, getLocalizedField, type Order } from "@gharsa/domain";

import { styles } from "./styles";

const MAP_SEARCH_URL = Platform.OS === "ios" ? "maps://?q=" : "geo:0,0?q=";

export function ContactLinks({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation();
  const city = getLocalizedField(order, "city", useLanguage());
  const mapQuery = cleanText(`${order.address}, ${city}`);
  const { runAction: openUrl, errorMessage } = useAsyncAction((url: string) =>
    Linking.openURL(url)
  );

  return (
    <View style={styles.contactLinks}>
      <View style={styles.buttonRow}>
        <Button
          variant="secondary"
          size="compact"
          icon="call"
          label={t("shop.console.order.call")}
          onPress={() => openUrl(`tel:${order.phone}`)}
          style={styles.rowButton}
        />
        <Button
          variant="secondary"
          size="compact"
          icon="map"
          label={t("shop.console.order.map")}
          onPress={() => openUrl(MAP_SEARCH_URL + encodeURIComponent(mapQuery))}
          style={styles.rowButton}
        />
      </View>
      {errorMessage && (
        <Notice tone="error" message={t("shop.console.order.linkFailed")} />
      )}
    </View>
  );
}
