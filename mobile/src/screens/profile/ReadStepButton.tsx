import { useTranslation } from "react-i18next";

import { IconButton } from "../../components/IconButton";
import { useReadAloud } from "../chats/useReadAloud";
import { useVoiceLanguages } from "../chats/useVoiceLanguages";

/** Reads a sign-up step aloud. It is absent if the phone has no voice for the interface language. */
export function ReadStepButton({ sentences }: { sentences: string[] }) {
  const { language } = useTranslation().i18n;
  const hasVoice = useVoiceLanguages().includes(language);
  const buttonProps = useReadAloud(sentences.join("\n"), language);
  return hasVoice && <IconButton {...buttonProps} />;
}
