import { useCallback, useEffect } from "react";

import {
  findTranslation,
  getTranslationKey,
  isTranslationPaywalled,
  needsTranslation,
  type UserText,
} from "../../domain/translations";
import { useAppDispatch, useAppSelector, useMe } from "../../store/hooks";
import { translationRequested } from "../../store/translationSlice";

export interface AutoTranslation {
  /** The translation, or the original until a translation arrives. */
  text: string;
  status: "original" | "translated" | "failed";
  retry: () => void;
}

/** Returns another user's text in the reader's chat language, without waiting for the translator. */
export function useAutoTranslation(userText: UserText): AutoTranslation {
  const dispatch = useAppDispatch();
  const me = useMe();
  const language = me.chatLang;
  const { source, id, text, translations } = userText;
  const translatedText = useAppSelector(({ translation }) =>
    findTranslation(translation.texts, userText, language),
  );
  const hasFailed = useAppSelector(
    ({ translation }) => getTranslationKey(text, language) in translation.failedKeys,
  );
  const isRequired =
    needsTranslation(userText, language) &&
    translations?.[language] === undefined &&
    !isTranslationPaywalled(me, source);

  const requestTranslation = useCallback(() => {
    if (isRequired) dispatch(translationRequested({ source, id, text, language }));
  }, [dispatch, isRequired, source, id, text, language]);
  useEffect(requestTranslation, [requestTranslation]);

  function getStatus(): AutoTranslation["status"] {
    if (translatedText === undefined) return isRequired && hasFailed ? "failed" : "original";
    return translatedText === text ? "original" : "translated";
  }

  return { text: translatedText ?? text, status: getStatus(), retry: requestTranslation };
}
