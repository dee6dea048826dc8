import { toApiError } from "../../adapters/apiErrors";
import { showPaywall } from "../../api/globalErrors";
import { type TranslationSource, useGetTranslationQuery } from "../../api/translations";
import { isTranslationPaywalled } from "../../domain/translations";
import { translationVisibilityChanged } from "../../store/chatSlice";
import { useAppDispatch, useAppSelector, useMe } from "../../store/hooks";

export interface TranslatableText {
  sourceType: TranslationSource;
  sourceId: string;
  text: string;
  /** Translations that came with the record, by language. They need no request. */
  translations?: Record<string, string>;
  /** Shows the translation without a tap. */
  isAutomatic?: boolean;
}

export interface TranslationState {
  status: "hidden" | "loading" | "failed" | "shown";
  /** `translatedText` is defined while the status is "shown". */
  translatedText: string | undefined;
  /** Translates, retries or hides, according to the status. */
  onPress: () => void;
}

/** Translates a stored text into the user's chat language on demand. */
export function useTranslatedText({
  sourceType,
  sourceId,
  text,
  translations,
  isAutomatic = false,
}: TranslatableText): TranslationState {
  const dispatch = useAppDispatch();
  const me = useMe();
  const { chatLang } = me;
  const key = `${sourceType}:${sourceId}`;
  const isRequested = useAppSelector((state) => state.chat.isTranslationShown[key]) ?? isAutomatic;
  const cachedText = translations?.[chatLang];
  const query = useGetTranslationQuery(
    { source: sourceType, id: sourceId, text, language: chatLang },
    {
      skip: !isRequested || cachedText !== undefined,
      refetchOnMountOrArgChange: false,
      refetchOnReconnect: false,
    },
  );
  const translatedText = isRequested ? (cachedText ?? query.currentData?.text) : undefined;

  function getStatus(): TranslationState["status"] {
    if (!isRequested) return "hidden";
    if (translatedText !== undefined) return "shown";
    return query.isError && !query.isFetching ? "failed" : "loading";
  }
  const status = getStatus();

  async function handlePress() {
    if (status === "shown" || status === "loading") {
      dispatch(translationVisibilityChanged({ key, isShown: false }));
      return;
    }
    const isPaywalled =
      isTranslationPaywalled(me, sourceType) || toApiError(query.error)?.status === 402;
    if (isPaywalled && !(await dispatch(showPaywall()))) return;
    if (status === "failed") void query.refetch();
    else dispatch(translationVisibilityChanged({ key, isShown: true }));
  }

  return { status, translatedText, onPress: handlePress };
}
