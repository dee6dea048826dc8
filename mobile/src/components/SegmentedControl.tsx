import { StyleSheet, View } from "react-native";

import { radii, shadows, spacing } from "../theme/spacing";
import { useTheme } from "../theme/useTheme";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

// The remaining width goes to the longer labels.
const EVENLY_SHARED_WIDTH_PERCENT = 80;
// A longer label wraps inside its segment, which would otherwise move to a row of its own.
const MAX_SINGLE_LINE_LABEL_LENGTH = 18;

interface Props<Value> {
  options: { value: Value; label: string }[];
  value: Value | null;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({ options, value, onChange }: Props<Value>) {
  const { colors, isDark } = useTheme();
  const selectedStyle = {
    backgroundColor: isDark ? colors.border : colors.surface,
    boxShadow: shadows.card,
  };
  const minWidth = `${EVENLY_SHARED_WIDTH_PERCENT / options.length}%` as const;
  const wrappingStyle = { flexBasis: `${Math.floor(100 / options.length)}%` } as const;
  return (
    <View role="radiogroup" style={[styles.track, { backgroundColor: colors.surfaceAlt }]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            hitSlop={{ top: spacing.xs, bottom: spacing.xs }}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              { minWidth },
              option.label.length > MAX_SINGLE_LINE_LABEL_LENGTH && wrappingStyle,
              isSelected && selectedStyle,
            ]}
          >
            <Text
              variant={isSelected ? "captionStrong" : "caption"}
              color={isSelected ? "text" : "textMuted"}
              align="center"
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: "row", flexWrap: "wrap", padding: spacing.xs, borderRadius: radii.lg },
  segment: {
    // A segment is at least as wide as its label, so large text wraps the row and breaks no word.
    flexGrow: 1,
    maxWidth: "100%",
    minHeight: 36,
    justifyContent: "center",
    paddingHorizontal: spacing.xs,
    borderRadius: radii.md,
  },
});
