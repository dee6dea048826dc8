import { StyleSheet, View } from "react-native";

import { Icon, type IconName } from "../../components/Icon";
import { Text } from "../../components/Text";
import { Touchable } from "../../components/Touchable";
import { type CallCommand, callCommandIssued } from "../../store/callSlice";
import { useAppDispatch } from "../../store/hooks";
import { darkPalette, lightPalette, mediaColors } from "../../theme/colors";
import { radii, spacing } from "../../theme/spacing";

const VARIANT_COLORS = {
  neutral: { background: darkPalette.border, foreground: mediaColors.text },
  inverted: { background: mediaColors.text, foreground: mediaColors.background },
  answer: { background: lightPalette.success, foreground: mediaColors.text },
  hangUp: { background: mediaColors.hangUp, foreground: mediaColors.text },
};

interface Props {
  command: CallCommand;
  icon: IconName;
  label: string;
  variant?: keyof typeof VARIANT_COLORS;
  /** Makes the control a switch. */
  isChecked?: boolean;
  isDisabled?: boolean;
}

export function CallControl({
  command,
  icon,
  label,
  variant = "neutral",
  isChecked,
  isDisabled,
}: Props) {
  const dispatch = useAppDispatch();
  const { background, foreground } = VARIANT_COLORS[variant];
  return (
    <Touchable
      role={isChecked === undefined ? "button" : "switch"}
      aria-checked={isChecked}
      aria-label={label}
      disabled={isDisabled}
      onPress={() => dispatch(callCommandIssued(command))}
      style={styles.control}
    >
      <View
        style={[
          styles.circle,
          { backgroundColor: background },
          variant === "hangUp" && styles.receiverDown,
        ]}
      >
        <Icon name={icon} size={26} tint={foreground} />
      </View>
      <Text variant="caption" align="center" maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  control: { flex: 1, alignItems: "center", gap: spacing.sm },
  circle: {
    width: 60,
    height: 60,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
  },
  receiverDown: { transform: [{ rotate: "135deg" }] },
});
