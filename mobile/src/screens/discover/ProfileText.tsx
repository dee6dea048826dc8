import { Column } from "../../components/Stack";
import { Text } from "../../components/Text";
import { useMe } from "../../store/hooks";
import { TranslateControl } from "../common/TranslateControl";
import type { TranslatableText } from "../common/useTranslatedText";

/** A text that the helper `helperId` wrote. A family reads it translated, and she reads her own. */
export function ProfileText({ helperId, ...text }: TranslatableText & { helperId: string }) {
  const isOwnText = useMe().id === helperId;
  return (
    <Column gap="xs">
      <Text selectable>{text.text}</Text>
      {!isOwnText && <TranslateControl {...text} isAutomatic />}
    </Column>
  );
}
