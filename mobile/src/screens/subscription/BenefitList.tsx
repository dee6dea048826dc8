import { useTranslation } from "react-i18next";

import { IconTile } from "../../components/IconTile";
import { Column, Row } from "../../components/Stack";
import { Text } from "../../components/Text";
import { useIsCompact } from "../../theme/useIsCompact";

const BENEFITS = [
  { name: "profiles", icon: "play-circle" },
  { name: "chat", icon: "language" },
  { name: "posts", icon: "document-text" },
  { name: "tasks", icon: "checkmark-circle" },
] as const;

export function BenefitList() {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  return (
    <Column gap={isCompact ? "sm" : "md"}>
      {BENEFITS.map(({ name, icon }) => (
        <Row key={name} gap="md">
          <IconTile icon={icon} />
          <Column isFlexible>
            <Text variant={isCompact ? "captionStrong" : "bodyStrong"}>
              {t(`subscription.benefits.${name}.title`)}
            </Text>
            <Text variant={isCompact ? "footnote" : "caption"} color="textMuted">
              {t(`subscription.benefits.${name}.detail`)}
            </Text>
          </Column>
        </Row>
      ))}
    </Column>
  );
}
