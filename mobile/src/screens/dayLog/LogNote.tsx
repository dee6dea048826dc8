import { Text } from "../../components/Text";
import type { LogEntry } from "../../domain/dayLogs";
import type { Hire } from "../../domain/hires";
import { useMe } from "../../store/hooks";
import { TranslateControl } from "../common/TranslateControl";

export function LogNote({ hire, entry }: { hire: Hire; entry: LogEntry }) {
  const me = useMe();
  if (entry.note === "") return null;
  return (
    <>
      <Text selectable>{entry.note}</Text>
      {entry.authorId !== me.id && (
        <TranslateControl
          sourceType="log_note"
          sourceId={entry.id}
          text={entry.note}
          translations={entry.noteTranslations}
          isAutomatic={me.chatLang !== hire.otherUser.chatLang}
        />
      )}
    </>
  );
}
