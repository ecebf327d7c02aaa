import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";

import {
  AppText,
  type ArtworkName,
  IllustrationDisc,
  type RayhanPose,
} from "@/components/ui";

import { styles } from "./styles";

/** The height that a step needs for everything but its picture. */
const CONTENT_HEIGHT = 490;
const CONTENT_HEIGHT_WITH_KEYBOARD = 730;
const MIN_DISC_SIZE = 72;
const MAX_DISC_SIZE = 220;
const MAX_MESSAGE_WIDTH = 320;
/** Keeps the title larger than the message, and the field in view. */
const TITLE_MAX_FONT_SCALE = 1.4;

interface StepIntroProps {
  title: string;
  message: string;
  pose?: RayhanPose;
  /** Shown in place of Rayhan. */
  artwork?: ArtworkName;
  hasKeyboard?: boolean;
}

/** The question of a step. Its picture takes only the height that is spare. */
export function StepIntro({
  title,
  message,
  pose,
  artwork,
  hasKeyboard = false,
}: StepIntroProps): ReactNode {
  const { height, fontScale } = useWindowDimensions();
  const spareHeight =
    height / fontScale -
    (hasKeyboard ? CONTENT_HEIGHT_WITH_KEYBOARD : CONTENT_HEIGHT);
  const discSize = Math.min(spareHeight, MAX_DISC_SIZE);

  return (
    <View style={[styles.intro, !hasKeyboard && styles.centered]}>
      {discSize >= MIN_DISC_SIZE && (
        <View style={styles.picture}>
          <IllustrationDisc size={discSize} pose={pose} artwork={artwork} />
        </View>
      )}
      <AppText
        role="heading"
        variant="title"
        maxFontSizeMultiplier={TITLE_MAX_FONT_SCALE}
        isCentered
      >
        {title}
      </AppText>
      <AppText
        color="textSecondary"
        isCentered
        style={[styles.message, { maxWidth: MAX_MESSAGE_WIDTH * fontScale }]}
      >
        {message}
      </AppText>
    </View>
  );
}
