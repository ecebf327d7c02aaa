import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Tag } from "@/components/ui";
import type { StoredPhoto } from "@/helpers/database";

const STATUS_TAGS = {
  pending: { tone: "warning", icon: "cloud-upload-outline" },
  rejected: { tone: "error", icon: "alert-circle" },
} as const;

/** Marks a photo that is not on the server. */
export function UploadStatus({
  photo,
}: {
  photo: StoredPhoto | null;
}): ReactNode {
  const { t } = useTranslation();
  if (photo?.source !== "local") return null;

  return (
    <Tag
      {...STATUS_TAGS[photo.syncState]}
      label={t(`photos.${photo.syncState}`)}
    />
  );
}
