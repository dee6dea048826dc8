import type { IconName } from "../../../components/Icon";
import { IconTile } from "../../../components/IconTile";
import { Row } from "../../../components/Stack";
import { Text } from "../../../components/Text";
import type { Tone } from "../../../theme/useTheme";

export function Tip({ icon, tone, message }: { icon: IconName; tone: Tone; message: string }) {
  return (
    <Row>
      <IconTile icon={icon} tone={tone} size={36} />
      <Text variant="caption">{message}</Text>
    </Row>
  );
}
