import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useState } from "react";
import { Controller, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ChallengePicker } from "@/components/achievements/ChallengePicker";
import { FormScreen } from "@/components/navigation/FormScreen";
import { OfflineNotice, showToast, TextField } from "@/components/ui";
import { useServices } from "@/context/ServicesContext";
import { createPostPublisher } from "@/helpers/community/createPostPublisher";
import { useAppDispatch } from "@/hooks/useAppStore";
import { refreshPosts } from "@/store/community/postThunks";
import {
  MAX_CAPTION_LENGTH,
  type PostDraft,
  postFormSchema,
} from "@gharsa/domain";
import { zodResolver } from "@gharsa/libraries/zodResolver";

import { PhotosField } from "./PhotosField";
import { RewardTag } from "./RewardTag";
import { useStyles } from "./styles";
import { UploadProgress, type UploadProgressProps } from "./UploadProgress";

export function PostForm({
  initialChallengeId,
}: {
  initialChallengeId: string | null;
}): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const services = useServices();
  const [publishPost] = useState(() => createPostPublisher(services));
  const [progress, setProgress] = useState<UploadProgressProps | null>(null);
  const form = useForm<PostDraft>({
    resolver: zodResolver(postFormSchema),
    defaultValues: { photos: [], caption: "", challengeId: initialChallengeId },
  });

  async function sharePost(draft: PostDraft): Promise<void> {
    try {
      await publishPost(draft, {
        onProgress: (uploadedCount) =>
          setProgress({ uploadedCount, photoCount: draft.photos.length }),
        isCancelled: () => !navigation.isFocused(),
      });
    } finally {
      setProgress(null);
    }
    dispatch(refreshPosts(1));
    void showToast({ message: t("community.newPost.published") });
  }

  return (
    <FormScreen
      title={t("community.newPost.title")}
      form={form}
      submitLabel={t("community.newPost.submit")}
      onSave={sharePost}
      headerAction={<RewardTag control={form.control} />}
      summary={
        progress ? (
          <UploadProgress {...progress} />
        ) : (
          <OfflineNotice message={t("community.newPost.offline")} />
        )
      }
    >
      <View style={[styles.fields, progress && styles.lockedFields]}>
        <PhotosField control={form.control} />
        <TextField
          multiline
          isOptional
          control={form.control}
          name="caption"
          label={t("community.newPost.caption")}
          placeholder={t("community.newPost.captionPlaceholder")}
          lengthLimit={MAX_CAPTION_LENGTH}
          readOnly={progress !== null}
        />
        <Controller
          control={form.control}
          name="challengeId"
          render={({ field }) => (
            <ChallengePicker value={field.value} onChange={field.onChange} />
          )}
        />
      </View>
    </FormScreen>
  );
}
