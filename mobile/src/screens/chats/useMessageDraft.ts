import { messageField } from "../../domain/messageHistory";
import { trimText } from "../../domain/scripts";
import { draftChanged } from "../../store/chatSlice";
import { useAppDispatch, useAppSelector } from "../../store/hooks";
import { writeQueued } from "../../store/outboxSlice";

/** The chat's stored draft. `text` is the draft as it would be sent. */
export function useMessageDraft(chatId: string) {
  const dispatch = useAppDispatch();
  const draft = useAppSelector((state) => state.chat.stored.drafts[chatId] ?? "");
  const text = trimText(draft);
  const setDraft = (newDraft: string) => dispatch(draftChanged({ chatId, text: newDraft }));

  function sendDraft() {
    dispatch(writeQueued({ kind: "message", chatId, text }));
    setDraft("");
  }

  return { draft, text, isValid: messageField.safeParse(draft).success, setDraft, sendDraft };
}
