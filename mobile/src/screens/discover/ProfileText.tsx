import type { UserText } from "../../domain/translations";
import { useMe } from "../../store/hooks";
import { AutoTranslatedText } from "../common/AutoTranslatedText";

/** A text that the helper `helperId` wrote. A family reads it translated, and she reads her own. */
export function ProfileText({ helperId, ...userText }: UserText & { helperId: string }) {
  return <AutoTranslatedText {...userText} isOwnText={useMe().id === helperId} />;
}
