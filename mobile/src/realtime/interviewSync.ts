/** Keeps the open interviews current, whichever screen is open. */
import { addListener, isAnyOf } from "@reduxjs/toolkit";

import { FETCH_IF_MISSING } from "../api/client";
import { interviewsApi } from "../api/interviews";
import type { SessionController } from "../auth/sessionContext";
import { catchUpHistory } from "./chatHistory";

const { getOpenInterviews, proposeInterview, answerInterview } = interviewsApi.endpoints;
// A failed write also matches: after a 409 the chat must show the interview's current state.
const isSettledWrite = isAnyOf(
  proposeInterview.matchFulfilled,
  proposeInterview.matchRejected,
  answerInterview.matchFulfilled,
  answerInterview.matchRejected,
);

export const startInterviewSync: SessionController = ({ store, adapters: { socket } }) => {
  /** Fetches rows that the socket did not deliver: it was down, or a block withheld them. */
  function catchUpChat(chatId: string) {
    if (!store.getState().chat.histories[chatId]) return;
    // The open chat repeats a failed catch-up on its own interval.
    store.dispatch(catchUpHistory(chatId)).catch(() => undefined);
  }

  return [
    store.dispatch(getOpenInterviews.initiate(undefined, FETCH_IF_MISSING)).unsubscribe,
    socket.subscribe("interview.updated", ({ chatId }) => catchUpChat(chatId)),
    store.dispatch(
      addListener({
        predicate: isSettledWrite,
        effect: ({ meta }) => catchUpChat(meta.arg.originalArgs.chatId),
      }),
    ),
  ];
};
