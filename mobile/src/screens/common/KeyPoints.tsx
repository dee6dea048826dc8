import { Card } from "../../components/Card";
import type { IconName } from "../../components/Icon";
import { IconTile } from "../../components/IconTile";
import { Column, Row } from "../../components/Stack";
import { Text } from "../../components/Text";
import { spacing } from "../../theme/spacing";
import type { Tone } from "../../theme/useTheme";

interface KeyPoint {
  icon: IconName;
  tone: Tone;
  title: string;
  description: string;
}

/** A card of facts to read before a decision. */
export function KeyPoints({ points }: { points: KeyPoint[] }) {
  return (
    <Card style={{ gap: spacing.xl }}>
      {points.map(({ icon, tone, title, description }) => (
        <Row key={title} gap="md" style={{ alignItems: "flex-start" }}>
          <IconTile icon={icon} tone={tone} size={44} />
          <Column isFlexible>
            <Text variant="bodyStrong">{title}</Text>
            <Text variant="caption" color="textMuted">
              {description}
            </Text>
          </Column>
        </Row>
      ))}
    </Card>
  );
}
