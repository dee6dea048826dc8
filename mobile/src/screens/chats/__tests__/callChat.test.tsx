import { act, fireEvent, screen } from "@testing-library/react-native";

import type { Message } from "../../../api/types";
import { buildCall, createCallAdapters } from "../../../test-utils/calls";
import { buildMessage, serveChat } from "../../../test-utils/chats";
import { pressButton, pressControl } from "../../../test-utils/controls";
import type { FakeAdapters } from "../../../test-utils/fakes";
import { renderApp } from "../../../test-utils/renderApp";
import { buildFamily, buildUserSummary } from "../../../test-utils/users";

let adapters: FakeAdapters;

async function connectCall(messages: Message[] = []) {
  adapters = createCallAdapters();
  serveChat(adapters, messages);
  adapters.server.setHandler("POST /translations", { text: "Five years", language: "en" });
  await renderApp(adapters, buildFamily());
  await screen.findByRole("tab", { name: /More/ });
  const invite = { call: buildCall(), caller: buildUserSummary() };
  await act(async () => adapters.server.sendEvent("call.invite", invite));
  await pressButton("Answer");
  await act(async () =>
    adapters.webRtc.connections[0]!.listeners.onConnectionStateChange("connected"),
  );
}

async function openCallChat() {
  await connectCall();
  await pressButton("Chat");
}

function receiveText(text: string) {
  const message = buildMessage(1, { text });
  return act(async () => adapters.server.sendEvent("message.new", { message }));
}

const getSentBodies = () => adapters.server.getRequests("message.send").map(({ body }) => body);

test("the chat button counts a message that arrives during the call", async () => {
  await connectCall();

  await receiveText("ห้าปีค่ะ");

  expect(await screen.findByRole("button", { name: /^Chat, 1/ })).toBeOnTheScreen();
});

test("an incoming text is translated without a tap", async () => {
  await openCallChat();

  await receiveText("ห้าปีค่ะ");

  expect(await screen.findByText("Five years")).toBeOnTheScreen();
});

test("a text in the open chat is marked as read", async () => {
  await openCallChat();

  await receiveText("ห้าปีค่ะ");

  expect(adapters.server.getRequests("read")).toHaveLength(1);
});

test("a typed text is sent", async () => {
  await openCallChat();

  fireEvent.changeText(screen.getByPlaceholderText(/^Write in/), "Can you hear me?");
  await pressButton("Send");

  expect(getSentBodies()).toMatchObject([{ text: "Can you hear me?" }]);
});

test("a tapped question is sent at once", async () => {
  await openCallChat();

  await pressControl("radio", "Questions");
  await pressButton("What can you cook?");

  expect(getSentBodies()).toMatchObject([{ text: "What can you cook?" }]);
});

test("closing the chat returns to the call's controls", async () => {
  await openCallChat();

  await pressButton("Close the chat");

  expect(screen.getByRole("button", { name: "Hang up" })).toBeOnTheScreen();
});

test("the end of the call closes the chat", async () => {
  await openCallChat();

  const call = buildCall({ status: "ended" });
  await act(async () => adapters.server.sendEvent("call.end", { call }));

  expect(screen.queryByTestId("call-chat")).toBeNull();
});
