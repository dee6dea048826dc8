/** Translates the tasks of active hires ahead of reading, for reminders and for use offline. */
import { createSelector } from "@reduxjs/toolkit";

import type { SessionController } from "../auth/sessionContext";
import { getTaskTexts, getTranslationKey, needsTranslation } from "../domain/translations";
import type { RootState } from "../store";
import { observeState } from "../store/observeState";
import { createTaskPagesSelector } from "../store/taskSelectors";
import { translationRequested } from "../store/translationSlice";

export const startTaskTranslations: SessionController = ({ store }) => {
  const requestedKeys = new Set<string>();
  const selectQueries = createSelector(
    [createTaskPagesSelector(), (state: RootState) => state.session.me],
    (taskPages, me) => {
      if (!me || me.family?.entitlement === "paywalled") return [];
      const texts = taskPages
        .flatMap((page) => page?.items ?? [])
        .map((task) => getTaskTexts(task, me));
      return [...texts.map(({ title }) => title), ...texts.map(({ notes }) => notes)]
        .filter((userText) => needsTranslation(userText, me.chatLang))
        .map(({ source, id, text }) => ({ source, id, text, language: me.chatLang }));
    },
  );

  function requestNewTexts() {
    for (const query of selectQueries(store.getState())) {
      const key = `${query.id}:${getTranslationKey(query.text, query.language)}`;
      if (requestedKeys.has(key)) continue;
      requestedKeys.add(key);
      store.dispatch(translationRequested(query));
    }
  }

  requestNewTexts();
  return [observeState(store, selectQueries, requestNewTexts)];
};
