import { Children, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { detectScript } from "../domain/scripts";
import { radii, spacing } from "../theme/spacing";
import { useTheme } from "../theme/useTheme";
import { Card } from "./Card";
import { Icon, type IconName } from "./Icon";
import { Column, Row } from "./Stack";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const BURMESE_LINE_OVERLAP = 3;

export function Divider() {
  return <View style={{ height: 1, backgroundColor: useTheme().colors.border }} />;
}

export function SectionHeading({ children }: { children: string }) {
  return (
    <Text role="heading" variant="captionStrong" color="textMuted">
      {children}
    </Text>
  );
}

/** A card of rows with dividers between them. */
export function ListGroup({ title, children }: { title?: string; children: ReactNode }) {
  return (
    <Column gap="sm">
      {title !== undefined && <SectionHeading>{title}</SectionHeading>}
      <Card style={styles.group}>
        {Children.toArray(children).flatMap((row, index) =>
          index === 0
            ? [row]
            : [
                <View key={`divider-${index}`} style={styles.fullBleed}>
                  <Divider />
                </View>,
                row,
              ],
        )}
      </Card>
    </Column>
  );
}

/** One row's part of a `ListGroup`-like surface, for a virtualized list that has no common parent. */
export function GroupedRow({
  isFirst,
  isLast,
  children,
}: {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}) {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.groupedRow,
        { backgroundColor: colors.surface, borderColor: colors.border },
        isFirst && styles.firstRow,
        isLast && styles.lastRow,
      ]}
    >
      {children}
    </View>
  );
}

interface RowContentProps {
  label: string;
  description?: string;
  icon?: IconName;
  /** Replaces `icon`, as an avatar or tile does. */
  leading?: ReactNode;
}

/** A Burmese line is tall enough to overlap the row's padding and still leave space. */
function getLineMargin(text: string): number {
  return detectScript(text) === "burmese" ? -BURMESE_LINE_OVERLAP : 0;
}

function RowContent({
  label,
  description,
  icon,
  leading,
  value,
  isDestructive,
  children,
}: RowContentProps & { value?: string; isDestructive?: boolean; children: ReactNode }) {
  return (
    <Row gap="md" style={styles.row}>
      {leading ??
        (icon && <Icon name={icon} size={20} color={isDestructive ? "danger" : "textMuted"} />)}
      <Row isFlexible isWrapping style={styles.texts}>
        <Column
          style={[
            styles.labels,
            { marginTop: getLineMargin(label), marginBottom: getLineMargin(description ?? label) },
          ]}
        >
          <Text color={isDestructive ? "danger" : "text"}>{label}</Text>
          {description !== undefined && (
            <Text variant="caption" color="textMuted">
              {description}
            </Text>
          )}
        </Column>
        {value !== undefined && (
          <Text color="textMuted" style={styles.value}>
            {value}
          </Text>
        )}
      </Row>
      {children}
    </Row>
  );
}

interface ListRowProps extends RowContentProps {
  value?: string;
  trailing?: ReactNode;
  isDestructive?: boolean;
  onPress?: () => void;
  hasChevron?: boolean;
}

export function ListRow({
  trailing,
  onPress,
  hasChevron = Boolean(onPress),
  ...contentProps
}: ListRowProps) {
  const content = (
    <RowContent {...contentProps}>
      {trailing}
      {hasChevron && <Icon name="chevron-forward" size={18} color="textMuted" />}
    </RowContent>
  );
  return onPress ? <Touchable onPress={onPress}>{content}</Touchable> : content;
}

export function SwitchRow({
  value,
  onChange,
  ...contentProps
}: RowContentProps & { value: boolean; onChange: (value: boolean) => void }) {
  const { colors } = useTheme();
  return (
    <Touchable
      role="switch"
      aria-label={contentProps.label}
      aria-checked={value}
      onPress={() => onChange(!value)}
    >
      <RowContent {...contentProps}>
        <View
          style={[
            styles.track,
            {
              backgroundColor: value ? colors.primary : colors.controlBorder,
              alignItems: value ? "flex-end" : "flex-start",
            },
          ]}
        >
          <View style={[styles.thumb, { backgroundColor: colors.surface }]} />
        </View>
      </RowContent>
    </Touchable>
  );
}

interface ChoiceRowProps extends RowContentProps {
  isSelected: boolean;
  /** A checkbox instead of a radio button. */
  isMultiple?: boolean;
  onPress: () => void;
}

export function ChoiceRow({ isSelected, isMultiple, onPress, ...contentProps }: ChoiceRowProps) {
  const [selectedIcon, unselectedIcon] = isMultiple
    ? (["checkbox", "square-outline"] as const)
    : (["radio-button-on", "radio-button-off"] as const);
  return (
    <Touchable role={isMultiple ? "checkbox" : "radio"} aria-checked={isSelected} onPress={onPress}>
      <RowContent {...contentProps}>
        <Icon
          name={isSelected ? selectedIcon : unselectedIcon}
          size={26}
          color={isSelected ? "primary" : "controlBorder"}
        />
      </RowContent>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  group: { gap: 0, paddingVertical: 0 },
  fullBleed: { marginHorizontal: -spacing.lg },
  groupedRow: { paddingHorizontal: spacing.lg, borderWidth: 1, borderTopWidth: 0 },
  firstRow: { borderTopWidth: 1, borderTopLeftRadius: radii.lg, borderTopRightRadius: radii.lg },
  lastRow: { borderBottomLeftRadius: radii.lg, borderBottomRightRadius: radii.lg },
  row: { minHeight: 52, paddingVertical: spacing.sm },
  texts: { rowGap: 0 },
  // A value that leaves the labels less than `flexBasis` wraps onto a line of its own.
  labels: { flexBasis: "45%", flexGrow: 1 },
  value: { flexShrink: 1 },
  track: { width: 50, padding: 2, borderRadius: radii.pill },
  thumb: { width: 26, height: 26, borderRadius: radii.pill },
});
