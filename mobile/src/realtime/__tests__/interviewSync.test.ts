import { interviewsApi } from "../../api/interviews";
import type { Message } from "../../api/types";
import { buildMessage, serveChat } from "../../test-utils/chats";
import { createFakeAdapters } from "../../test-utils/fakes";
import { buildApiError } from "../../test-utils/fakes/server";
import { setUpMondayClock } from "../../test-utils/hires";
import { buildInterview } from "../../test-utils/interviews";
import { startSession } from "../../test-utils/startSession";
import { buildFamily } from "../../test-utils/users";
import { catchUpHistory } from "../chatHistory";

setUpMondayClock();

test("a rejected answer fetches the row that changed the interview", async () => {
  const adapters = createFakeAdapters();
  const messages: Message[] = [buildMessage(1, { kind: "interview", interview: buildInterview() })];
  serveChat(adapters, messages);
  const { store } = await startSession(adapters, buildFamily());
  await store.dispatch(catchUpHistory("chat-1"));
  const interview = buildInterview({ status: "cancelled" });
  messages.push(buildMessage(2, { kind: "interview_answer", interview }));
  adapters.server.setHandler("POST /interviews/interview-1/decline", () =>
    Promise.reject(buildApiError(409, "interview_not_open")),
  );

  await store.dispatch(
    interviewsApi.endpoints.answerInterview.initiate({
      chatId: "chat-1",
      interviewId: "interview-1",
      answer: { action: "decline" },
    }),
  );
  await jest.advanceTimersByTimeAsync(100);

  expect(store.getState().chat.histories["chat-1"]!.at(-1)).toMatchObject({
    interview: { status: "cancelled" },
  });
});
