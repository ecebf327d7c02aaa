import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { PhotoThumbnail } from "@/components/photos/PhotoThumbnail";
import { Card, IconButton, ListRow } from "@/components/ui";

interface AttachedPhotoRowProps {
  uri: string;
  /** Says what the photo is for. */
  subtitle: string;
  onRemove: () => void;
}

export function AttachedPhotoRow({
  uri,
  subtitle,
  onRemove,
}: AttachedPhotoRowProps): ReactNode {
  const { t } = useTranslation();

  return (
    <Card isList>
      <ListRow
        leading={<PhotoThumbnail uri={uri} width={56} />}
        title={t("assistant.yourPhoto")}
        subtitle={subtitle}
        trailing={
          <IconButton
            icon="close"
            variant="plain"
            label={t("photos.remove")}
            onPress={onRemove}
          />
        }
      />
    </Card>
  );
}
