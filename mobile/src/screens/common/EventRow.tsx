import { StyleSheet } from "react-native";

import { Icon, type IconName } from "../../components/Icon";
import { Row } from "../../components/Stack";
import { Text } from "../../components/Text";
import { Touchable } from "../../components/Touchable";
import { radii, spacing } from "../../theme/spacing";
import { useTheme } from "../../theme/useTheme";

interface Props {
  icon: IconName;
  label: string;
  status: string;
  onPress?: () => void;
}

/** A past offer, hire or interview event, as one line of the timeline. */
export function EventRow({ icon, label, status, onPress }: Props) {
  const { colors } = useTheme();
  const row = (
    <Row style={[styles.row, { backgroundColor: colors.surfaceAlt }]}>
      <Icon name={icon} size={18} color="textMuted" />
      <Text variant="caption" color="textMuted" style={styles.label}>
        {label}
      </Text>
      <Text variant="footnote" color="textMuted" align="right" style={styles.status}>
        {status}
      </Text>
      {onPress && <Icon name="chevron-forward" size={16} color="textMuted" />}
    </Row>
  );
  return onPress ? <Touchable onPress={onPress}>{row}</Touchable> : row;
}

const styles = StyleSheet.create({
  row: { padding: spacing.md, borderRadius: radii.md },
  label: { flex: 1 },
  status: { maxWidth: "40%" },
});
