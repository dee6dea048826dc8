import { StyleSheet } from "react-native";

import { Icon } from "../../components/Icon";
import { Text } from "../../components/Text";
import { Touchable } from "../../components/Touchable";
import { spacing, touchTargets } from "../../theme/spacing";

const BUTTON_HEIGHT = 24;

/** An action in the footer of the user's own bubble. */
export function BubbleAction({
  icon,
  label,
  onPress,
}: {
  icon: "trash-outline" | "close";
  label: string;
  onPress: () => void;
}) {
  return (
    <Touchable
      hitSlop={(touchTargets.min - BUTTON_HEIGHT) / 2}
      onPress={onPress}
      style={styles.button}
    >
      <Icon name={icon} size={16} color="onPrimary" />
      <Text variant="captionStrong" color="onPrimary">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: "row", alignItems: "center", gap: spacing.xs, minHeight: BUTTON_HEIGHT },
});
