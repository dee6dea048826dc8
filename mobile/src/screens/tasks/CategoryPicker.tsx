import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { IconTile } from "../../components/IconTile";
import { Row } from "../../components/Stack";
import { Text } from "../../components/Text";
import { Touchable } from "../../components/Touchable";
import type { Task } from "../../domain/taskOccurrences";
import { TASK_CATEGORIES } from "../../domain/taskTemplates";
import { categoryIcons, categoryTones } from "../../theme/colors";
import { radii, spacing } from "../../theme/spacing";
import { useTheme } from "../../theme/useTheme";

interface Props {
  value: Task["category"] | null;
  onChange: (category: Task["category"]) => void;
}

export function CategoryPicker({ value, onChange }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Row role="radiogroup" isWrapping style={styles.grid}>
      {TASK_CATEGORIES.map((category) => {
        const isSelected = category === value;
        return (
          <Touchable
            key={category}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(category)}
            style={[
              styles.tile,
              { borderColor: isSelected ? colors.primary : colors.border },
              isSelected && { boxShadow: `inset 0 0 0 1px ${colors.primary}` },
            ]}
          >
            <IconTile icon={categoryIcons[category]} tone={categoryTones[category]} size={36} />
            <Text variant="captionStrong" color={isSelected ? "primary" : "text"} align="center">
              {t(`categories.${category}`)}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  grid: { alignItems: "stretch", justifyContent: "space-between" },
  tile: {
    // A row holds three tiles, and fewer when large text widens them.
    minWidth: "31%",
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radii.lg,
    borderWidth: 1,
  },
});
