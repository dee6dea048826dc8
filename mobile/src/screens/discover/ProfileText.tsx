import { Text } from "../../components/Text";
import { useMe } from "../../store/hooks";
import { AutoTranslatedText } from "../common/AutoTranslatedText";
import type { TranslatableText } from "../common/useTranslatedText";

/** A text that the helper `helperId` wrote. A family reads it translated, and she reads her own. */
export function ProfileText({ helperId, ...source }: TranslatableText & { helperId: string }) {
  const isOwnText = useMe().id === helperId;
  return isOwnText ? <Text selectable>{source.text}</Text> : <AutoTranslatedText {...source} />;
}
