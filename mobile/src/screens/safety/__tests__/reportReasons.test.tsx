import { buildMessage, serveChat } from "../../../test-utils/chats";
import { pressButton, pressControl, typeText } from "../../../test-utils/controls";
import { createFakeAdapters } from "../../../test-utils/fakes";
import { renderApp } from "../../../test-utils/renderApp";
import { buildFamily } from "../../../test-utils/users";

test.each([
  ["Harassment", "harassment"],
  ["Fraud", "fraud"],
  ["Unsafe behaviour", "unsafe_behaviour"],
  ["Fake profile", "fake_profile"],
  ["Unpaid wages", "unpaid_wages"],
  ["Withheld documents", "withheld_documents"],
  ["Other", "other"],
])("%s is reported as reason=%s, with its details", async (label, reason) => {
  const adapters = createFakeAdapters();
  serveChat(adapters, [buildMessage(1)]);
  await renderApp(adapters, buildFamily());
  await pressControl("tab", /Chats/);
  await pressButton(/Mali/);
  await pressButton("Report");

  await pressControl("radio", label);
  await typeText("Details", "On Monday");
  await pressButton("Submit report");

  expect(adapters.server.getRequests("POST /users/helper-1/reports")).toMatchObject([
    { body: { reason, details: "On Monday" } },
  ]);
});
