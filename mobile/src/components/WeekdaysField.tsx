import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ISO_WEEKDAYS } from "../domain/dates";
import { formatWeekday } from "../i18n/dates";
import { radii, touchTargets } from "../theme/spacing";
import { useTheme } from "../theme/useTheme";
import { toggleValue } from "./Chip";
import { Field, type FieldProps } from "./Field";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface Props extends FieldProps {
  /** ISO weekdays, in any order. */
  values: number[];
  onChange: (values: number[]) => void;
}

export function WeekdaysField({ values, onChange, ...fieldProps }: Props) {
  return (
    <Field {...fieldProps}>
      <View style={styles.row}>
        {ISO_WEEKDAYS.map((weekday) => (
          <WeekdayToggle
            key={weekday}
            weekday={weekday}
            isSelected={values.includes(weekday)}
            onPress={() => onChange(toggleValue(values, weekday))}
          />
        ))}
      </View>
    </Field>
  );
}

function WeekdayToggle({
  weekday,
  isSelected,
  onPress,
}: {
  weekday: number;
  isSelected: boolean;
  onPress: () => void;
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const colorStyle = isSelected
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { backgroundColor: colors.surface, borderColor: colors.controlBorder };
  return (
    <Touchable
      role="checkbox"
      aria-label={formatWeekday(t, weekday, "short")}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.toggle, colorStyle]}>
        <Text
          variant={isSelected ? "captionStrong" : "caption"}
          color={isSelected ? "onPrimary" : "text"}
          maxFontSizeMultiplier={1.3}
        >
          {formatWeekday(t, weekday, "narrow")}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row" },
  // The gap between toggles is padding, so that it counts towards the touch target.
  target: { flex: 1, paddingHorizontal: 2 },
  toggle: {
    minHeight: touchTargets.min,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.md,
    borderWidth: 1,
  },
});
