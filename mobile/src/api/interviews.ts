import type { Interview } from "../domain/interviews";
import { fetchAllPages } from "./allPages";
import { api } from "./client";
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
    getOpenInterviews: build.query<Schemas["OpenInterviewPage"], void>({
      queryFn: (_argument, _queryApi, _options, sendRequest) =>
        fetchAllPages<Schemas["OpenInterviewPage"]>(sendRequest, "/interviews"),
      providesTags: ["Interviews", "Persisted"],
    }),
    proposeInterview: build.mutation<Interview, ProposalArguments>({
      query: ({ chatId, proposal }) => ({
        method: "POST",
        url: `/chats/${chatId}/interviews`,
        data: proposal,
      }),
      invalidatesTags: ["Interviews", "Chats"],
    }),
    answerInterview: build.mutation<Interview, AnswerArguments>({
      query: ({ interviewId, answer: { action, ...data } }) => ({
        method: "POST",
        url: `/interviews/${interviewId}/${action}`,
        data,
      }),
      invalidatesTags: ["Interviews", "Chats"],
    }),
  }),
});

export const {
  useGetOpenInterviewsQuery,
  useProposeInterviewMutation,
  useAnswerInterviewMutation,
} = interviewsApi;
