import { api } from "./client";
import { fetchAllPages, sendRequest } from "./request";
import { getChatTags } from "./tags";
import type { Schemas } from "./types";

interface ProposalArguments {
  chatId: string;
  proposal: Schemas["InterviewInput"];
}

export type InterviewAnswer =
  { action: "accept"; scheduledAt: string } | { action: "decline" | "cancel" };

interface AnswerArguments {
  chatId: string;
  interviewId: string;
  answer: InterviewAnswer;
}

export const interviewsApi = api.injectEndpoints({
  endpoints: (build) => ({
    getOpenInterviews: build.query({
      queryFn: (_argument: void, context) => fetchAllPages(context, "GET /interviews"),
      providesTags: ["Interviews"],
    }),
    proposeInterview: build.mutation({
      queryFn: ({ chatId, proposal }: ProposalArguments, context) =>
        sendRequest(context, "POST /chats/{chat_id}/interviews", {
          path: { chat_id: chatId },
          body: proposal,
        }),
      invalidatesTags: (_interview, _error, { chatId }) => ["Interviews", ...getChatTags(chatId)],
    }),
    answerInterview: build.mutation({
      queryFn: ({ interviewId, answer }: AnswerArguments, context) => {
        const path = { interview_id: interviewId };
        return answer.action === "accept"
          ? sendRequest(context, "POST /interviews/{interview_id}/accept", {
              path,
              body: { scheduledAt: answer.scheduledAt },
            })
          : sendRequest(context, `POST /interviews/{interview_id}/${answer.action}`, { path });
      },
      invalidatesTags: (_interview, _error, { chatId }) => ["Interviews", ...getChatTags(chatId)],
    }),
  }),
});

export const {
  useGetOpenInterviewsQuery,
  useProposeInterviewMutation,
  useAnswerInterviewMutation,
} = interviewsApi;
