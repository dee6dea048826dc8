import { useTranslation } from "react-i18next";

import { IconTile } from "../../components/IconTile";
import { Column, Row } from "../../components/Stack";
import { Text } from "../../components/Text";
import { spacing } from "../../theme/spacing";

const BENEFITS = [
  { name: "profiles", icon: "play-circle" },
  { name: "chat", icon: "language" },
  { name: "posts", icon: "document-text" },
  { name: "tasks", icon: "checkmark-circle" },
] as const;

export function BenefitList() {
  const { t } = useTranslation();
  return (
    <Column gap="md" style={{ paddingHorizontal: spacing.sm }}>
      {BENEFITS.map(({ name, icon }) => (
        <Row key={name} gap="md">
          <IconTile icon={icon} />
          <Column isFlexible>
            <Text variant="bodyStrong">{t(`subscription.benefits.${name}.title`)}</Text>
            <Text variant="caption" color="textMuted">
              {t(`subscription.benefits.${name}.detail`)}
            </Text>
          </Column>
        </Row>
      ))}
    </Column>
  );
}
