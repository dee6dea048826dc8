import { StyleSheet } from "react-native";

import { Icon } from "../../components/Icon";
import { Touchable } from "../../components/Touchable";
import { touchTargets } from "../../theme/spacing";

const BUTTON_HEIGHT = 24;

/** An icon button in the footer of the user's own bubble. */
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
      aria-label={label}
      hitSlop={(touchTargets.min - BUTTON_HEIGHT) / 2}
      onPress={onPress}
      style={styles.button}
    >
      <Icon name={icon} size={16} color="onPrimary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: "flex-end",
    justifyContent: "center",
    minWidth: BUTTON_HEIGHT,
    minHeight: BUTTON_HEIGHT,
  },
});
