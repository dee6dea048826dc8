import { Image } from "expo-image";
import { StyleSheet, View } from "react-native";

import { getInitial } from "../domain/scripts";
import { radii } from "../theme/spacing";
import { useTheme } from "../theme/useTheme";
import { Icon } from "./Icon";
import { Text } from "./Text";

interface Props {
  user: { displayName: string | null; posterUrl?: string | null };
  size?: number;
}

/** A helper's poster, over the initial that shows for families and until the poster loads. */
export function Avatar({ user: { displayName, posterUrl }, size = 48 }: Props) {
  const { colors } = useTheme();
  return (
    <View
      aria-hidden
      style={[styles.circle, { width: size, height: size, backgroundColor: colors.primaryMuted }]}
    >
      {displayName ? (
        <Text variant={size > 56 ? "h1" : "h3"} color="primary" allowFontScaling={false}>
          {getInitial(displayName)}
        </Text>
      ) : (
        <Icon name="person" size={size / 2} color="primary" />
      )}
      {posterUrl && (
        <Image
          source={posterUrl}
          recyclingKey={posterUrl}
          contentPosition={{ top: "18%" }}
          style={[StyleSheet.absoluteFill, styles.poster]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // Enlarges the face, which is in the upper middle of a portrait video.
  poster: { transform: [{ scale: 1.3 }] },
  circle: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
    overflow: "hidden",
  },
});
