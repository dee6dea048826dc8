import { useGetEvidenceTranslationQuery } from "../../api/evidence";
import { useMe } from "../../store/hooks";
import { TranslateButton, TranslatedText } from "../common/TranslateControl";

/** The translation of one of a report's copies. It goes under `text`, which the caller shows. */
export function EvidenceTranslation({ reportId, text }: { reportId: string; text: string }) {
  const { chatLang: language } = useMe();
  const { currentData, isError, isFetching, refetch } = useGetEvidenceTranslationQuery(
    { reportId, text, language },
    { refetchOnMountOrArgChange: false, refetchOnReconnect: false },
  );
  if (currentData) return <TranslatedText translation={{ translatedText: currentData.text }} />;
  const status = isError && !isFetching ? "failed" : "loading";
  return <TranslateButton translation={{ status, onPress: () => void refetch() }} />;
}
