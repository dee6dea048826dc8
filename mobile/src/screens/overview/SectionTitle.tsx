import { Column } from "../../components/Stack";
import { Text } from "../../components/Text";

export function SectionTitle({ title, subtitle }: { title: string; subtitle: string }) {
  return (
    <Column style={{ flexGrow: 1, flexShrink: 1 }}>
      <Text role="heading" variant="h3">
        {title}
      </Text>
      <Text variant="caption" color="textMuted" aria-live="polite">
        {subtitle}
      </Text>
    </Column>
  );
}
