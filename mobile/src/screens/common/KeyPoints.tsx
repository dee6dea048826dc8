import type { IconName } from "../../components/Icon";
import { IconTile } from "../../components/IconTile";
import { Column, Row } from "../../components/Stack";
import { Text } from "../../components/Text";
import { spacing } from "../../theme/spacing";
import { useIsCompact } from "../../theme/useIsCompact";
import type { Tone } from "../../theme/useTheme";

interface KeyPoint {
  icon: IconName;
  tone: Tone;
  title: string;
  description: string;
}

/** Facts to read before a decision. They lie flat on the page, since none is a control. */
export function KeyPoints({ points }: { points: KeyPoint[] }) {
  const isCompact = useIsCompact();
  return (
    <Column gap={isCompact ? "lg" : "xl"} style={!isCompact && { paddingVertical: spacing.sm }}>
      {points.map(({ icon, tone, title, description }) => (
        <Row key={title} gap="md" style={{ alignItems: "flex-start" }}>
          <IconTile icon={icon} tone={tone} />
          <Column isFlexible>
            <Text variant="bodyStrong">{title}</Text>
            <Text variant="caption" color="textMuted">
              {description}
            </Text>
          </Column>
        </Row>
      ))}
    </Column>
  );
}
