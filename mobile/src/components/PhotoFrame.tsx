import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { getThumbnailAspectRatio } from "../domain/attachments";
import { mediaColors } from "../theme/colors";
import { radii, spacing } from "../theme/spacing";
import { useTheme } from "../theme/useTheme";
import { Icon, type IconName } from "./Icon";
import { Row } from "./Stack";
import { Text } from "./Text";

interface Props {
  photo: { width: number; height: number };
  /** A pill over the centre of the photo. */
  prompt?: { icon: IconName; label: string };
  /** Images that fill the frame. */
  children: ReactNode;
}

/** Reserves a photo's size, so that nothing moves when it loads. */
export function PhotoFrame({ photo, prompt, children }: Props) {
  const { colors } = useTheme();
  const aspectRatio = getThumbnailAspectRatio(photo);
  return (
    <View
      testID="photo-frame"
      style={[styles.frame, { aspectRatio, backgroundColor: colors.surfaceAlt }]}
    >
      {children}
      {prompt && (
        <Row gap="xs" style={styles.prompt}>
          <Icon name={prompt.icon} size={18} tint={mediaColors.text} />
          <Text variant="captionStrong" style={styles.promptLabel}>
            {prompt.label}
          </Text>
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: "100%",
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.md,
    overflow: "hidden",
  },
  prompt: {
    maxWidth: "90%",
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.xl,
    backgroundColor: mediaColors.control,
  },
  promptLabel: { flexShrink: 1, color: mediaColors.text },
});
