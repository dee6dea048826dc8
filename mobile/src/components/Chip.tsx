import { StyleSheet, View } from "react-native";

import { spacing } from "../theme/spacing";
import { type Tone, useTheme } from "../theme/useTheme";
import { Icon, type IconName } from "./Icon";
import { Row } from "./Stack";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface Props {
  label: string;
  icon?: IconName;
  iconTone?: Tone;
  /** Makes the chip a checkbox. */
  isSelected?: boolean;
  /** Shows an active filter, which a press removes. */
  isRemovable?: boolean;
  onPress?: () => void;
}

export function Chip({
  label,
  icon,
  iconTone = "neutral",
  isSelected,
  isRemovable,
  onPress,
}: Props) {
  const { colors, tints } = useTheme();
  const isActive = isSelected || isRemovable;
  const style = [
    styles.chip,
    isActive
      ? { backgroundColor: colors.primaryMuted, borderColor: colors.primary }
      : { backgroundColor: colors.surface, borderColor: colors.border },
  ];
  const leadingIcon = isSelected ? "checkmark" : icon;
  const content = (
    <>
      {leadingIcon && (
        <Icon name={leadingIcon} size={16} tint={tints[isActive ? "primary" : iconTone].solid} />
      )}
      <Text variant={isActive ? "captionStrong" : "caption"} color={isActive ? "primary" : "text"}>
        {label}
      </Text>
      {isRemovable && <Icon name="close" size={16} color="primary" />}
    </>
  );
  if (!onPress) return <View style={style}>{content}</View>;
  return (
    <Touchable
      role={isSelected === undefined ? "button" : "checkbox"}
      aria-label={label}
      aria-checked={isSelected}
      hitSlop={spacing.xs}
      onPress={onPress}
      style={style}
    >
      {content}
    </Touchable>
  );
}

interface ChipGroupProps<Value> {
  options: { value: Value; label: string; icon?: IconName; iconTone?: Tone }[];
  values: Value[];
  onChange: (values: Value[]) => void;
}

/** Selects any number of `options`. */
export function ChipGroup<Value extends string>({
  options,
  values,
  onChange,
}: ChipGroupProps<Value>) {
  return (
    <Row isWrapping>
      {options.map(({ value, ...chipProps }) => (
        <Chip
          key={value}
          {...chipProps}
          isSelected={values.includes(value)}
          onPress={() => onChange(toggleValue(values, value))}
        />
      ))}
    </Row>
  );
}

export function toggleValue<Value>(values: Value[], value: Value): Value[] {
  return values.includes(value) ? values.filter((other) => other !== value) : [...values, value];
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    minHeight: 36,
    maxWidth: "100%",
    paddingHorizontal: 14,
    borderRadius: 18,
    borderWidth: 1,
  },
});
