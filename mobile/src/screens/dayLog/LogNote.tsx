import type { LogEntry } from "../../domain/dayLogs";
import { useMe } from "../../store/hooks";
import { AutoTranslatedText } from "../common/AutoTranslatedText";

export function LogNote({ entry }: { entry: LogEntry }) {
  const me = useMe();
  if (entry.note === "") return null;
  return (
    <AutoTranslatedText
      source="log_note"
      id={entry.id}
      text={entry.note}
      translations={entry.noteTranslations}
      isOwnText={entry.authorId === me.id}
    />
  );
}
