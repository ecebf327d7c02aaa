import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "@/components/ui";
import type { StoredPhoto } from "@/helpers/database";
import { useGetOutboxItemsQuery } from "@/store/garden/historyApi";

/** The reason for which the server refused `photo`, if it did. */
export function RejectedPhotoNotice({
  photo,
}: {
  photo: StoredPhoto | null;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isRejected =
    photo?.source === "local" && photo.syncState === "rejected";
  const { data: outboxItems = [] } = useGetOutboxItemsQuery(undefined, {
    skip: !isRejected,
  });
  if (!isRejected) return null;

  const refusalCode = outboxItems
    .filter((item) => item.collection === "photo")
    .find(({ fileName }) => fileName === photo.fileName)?.refusalCode;
  if (!refusalCode) return null;

  return (
    <Notice
      message={t(`errors.${refusalCode}`)}
      action={{
        label: t("photos.reviewRejection"),
        onPress: () => navigation.navigate("SyncStatus"),
      }}
    />
  );
}
