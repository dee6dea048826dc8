import { useTranslation } from "react-i18next";

import { Sheet } from "../../components/Sheet";
import { PhraseList } from "./PhraseList";
import { INTERVIEW_QUESTIONS, QUICK_REPLIES } from "./phraseLists";

interface Props {
  isVisible: boolean;
  onSelect: (text: string) => void;
  onClose: () => void;
}

export function QuickRepliesSheet({ isVisible, onSelect, onClose }: Props) {
  const { t } = useTranslation();

  function selectPhrase(text: string) {
    onSelect(text);
    onClose();
  }

  return (
    <Sheet isVisible={isVisible} title={t("chat.quickReplies")} onClose={onClose}>
      <PhraseList phrases={QUICK_REPLIES} onSelect={selectPhrase} />
      <PhraseList
        title={t("chat.interviewQuestions")}
        phrases={INTERVIEW_QUESTIONS}
        onSelect={selectPhrase}
      />
    </Sheet>
  );
}
