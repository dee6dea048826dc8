import { api } from "./client";
import type { Schemas } from "./types";

export const { useOpenCallChatMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    openCallChat: build.mutation<Schemas["ChatDetail"], { helperId: string }>({
      query: (data) => ({ method: "POST", url: "/chats", data }),
      invalidatesTags: ["Chats"],
    }),
  }),
});
