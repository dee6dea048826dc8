import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { SignUp } from "../../api/auth";
import { Card } from "../../components/Card";
import { Icon } from "../../components/Icon";
import { IconTile } from "../../components/IconTile";
import { Column } from "../../components/Stack";
import { Text } from "../../components/Text";
import { Touchable } from "../../components/Touchable";
import { spacing } from "../../theme/spacing";

const ROLE_OPTIONS = [
  { role: "family", icon: "home", tone: "primary" },
  { role: "helper", icon: "briefcase", tone: "teal" },
] as const;

interface Props {
  value: SignUp["role"];
  onChange: (role: SignUp["role"]) => void;
}

export function RoleChoice({ value, onChange }: Props) {
  const { t } = useTranslation();
  return (
    <Column role="radiogroup" gap="sm">
      {ROLE_OPTIONS.map(({ role, icon, tone }) => {
        const isSelected = role === value;
        return (
          <Touchable
            key={role}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(role)}
          >
            <Card isHighlighted={isSelected} style={styles.card}>
              <IconTile icon={icon} tone={tone} size={44} />
              <Column isFlexible>
                <Text variant="bodyStrong">{t(`welcome.${role}.title`)}</Text>
                <Text variant="caption" color="textMuted">
                  {t(`welcome.${role}.description`)}
                </Text>
              </Column>
              <Icon
                name={isSelected ? "radio-button-on" : "radio-button-off"}
                size={28}
                color={isSelected ? "primary" : "controlBorder"}
              />
            </Card>
          </Touchable>
        );
      })}
    </Column>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: 68,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderWidth: 1.5,
  },
});
