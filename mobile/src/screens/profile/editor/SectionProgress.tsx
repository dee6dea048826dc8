import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Column, Row } from "../../../components/Stack";
import { Text } from "../../../components/Text";
import { FIELD_STEPS, type FieldStep, STEPS_BY_SECTION } from "../../../domain/helperProfile";
import { radii } from "../../../theme/spacing";
import { useTheme } from "../../../theme/useTheme";

const SECTIONS = Object.keys(STEPS_BY_SECTION) as (keyof typeof STEPS_BY_SECTION)[];

/** One labelled bar for each section, filled up to `step`. */
export function SectionProgress({ step }: { step: FieldStep }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const reachedSteps = FIELD_STEPS.slice(0, FIELD_STEPS.indexOf(step) + 1);
  return (
    <Row gap="xs" style={styles.row}>
      {SECTIONS.map((section) => {
        const steps: readonly FieldStep[] = STEPS_BY_SECTION[section];
        const fraction = steps.filter((name) => reachedSteps.includes(name)).length / steps.length;
        return (
          <Column key={section} gap="xs" isFlexible>
            <View style={[styles.bar, { backgroundColor: colors.border }]}>
              <View
                style={[
                  styles.bar,
                  { width: `${fraction * 100}%`, backgroundColor: colors.primary },
                ]}
              />
            </View>
            <Text variant="footnote" color={steps.includes(step) ? "primary" : "textMuted"}>
              {t(`editorSections.${section}`)}
            </Text>
          </Column>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: "flex-start" },
  bar: { height: 4, borderRadius: radii.pill },
});
