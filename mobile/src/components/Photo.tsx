import { Image, type ImageProps } from "expo-image";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { spacing } from "../theme/spacing";
import { useTheme } from "../theme/useTheme";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface Props extends Pick<
  ImageProps,
  "accessibilityLabel" | "cachePolicy" | "contentFit" | "contentPosition"
> {
  uri: string | null;
  /** Pass false inside a button, which cannot contain another. */
  hasRetry?: boolean;
  style: StyleProp<ViewStyle>;
}

/** An image on a tinted frame, which shows an icon and a retry if `uri` fails to load. */
export function Photo({ uri, hasRetry = true, style, ...imageProps }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [failedUri, setFailedUri] = useState<string | null>(null);
  const icon = <Icon name="image-outline" size={28} color="textMuted" />;

  function renderContent() {
    if (uri !== null && uri !== failedUri) {
      return (
        <Image
          {...imageProps}
          testID="photo"
          source={uri}
          recyclingKey={uri}
          onError={() => setFailedUri(uri)}
          style={StyleSheet.absoluteFill}
        />
      );
    }
    if (uri === null || !hasRetry) return <View style={styles.fallback}>{icon}</View>;
    return (
      <Touchable onPress={() => setFailedUri(null)} style={styles.fallback}>
        {icon}
        <Text variant="footnote" color="primary" align="center">
          {t("photos.prompts.failed")}
        </Text>
      </Touchable>
    );
  }

  return (
    <View style={[styles.frame, { backgroundColor: colors.surfaceAlt }, style]}>
      {renderContent()}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: "hidden" },
  fallback: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    padding: spacing.sm,
  },
});
