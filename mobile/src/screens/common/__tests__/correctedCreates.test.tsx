/** Each form, after the server says that an attempt with other values went through. */
import { screen } from "@testing-library/react-native";

import { buildMessage, serveChat } from "../../../test-utils/chats";
import {
  pressButton,
  pressControl,
  pressSheetButton,
  typeText,
} from "../../../test-utils/controls";
import { buildApiError, type FakeRoute } from "../../../test-utils/fakes/server";
import { createHireAdapters, setUpMondayClock } from "../../../test-utils/hires";
import { buildInterview } from "../../../test-utils/interviews";
import { openChat } from "../../../test-utils/openChat";
import { openHire } from "../../../test-utils/openHire";
import { renderApp } from "../../../test-utils/renderApp";
import { buildFamily, buildHelper } from "../../../test-utils/users";

const CORRECTION_LABEL = "Change it to this";

let adapters: ReturnType<typeof createHireAdapters>;

setUpMondayClock();

beforeEach(() => {
  adapters = createHireAdapters();
  serveChat(adapters, [buildMessage(1)]);
});

function getBodies(route: FakeRoute) {
  return adapters.server.getRequests(route).map(({ body }) => body as { id: string });
}

/** Submits the open form, which gets `already_created`, and returns the id that it sent. */
async function submitReusedId(
  route: FakeRoute,
  submitLabel: string,
  pressSubmit = pressSheetButton,
) {
  adapters.server.setHandler(route, () => Promise.reject(buildApiError(409, "already_created")));
  await pressSubmit(submitLabel);
  await screen.findByText(/Your first try already went through/);
  return getBodies(route)[0]!.id;
}

test("an offer is revised", async () => {
  await openChat(adapters);
  await pressButton("Send offer");
  await typeText("Salary per month", "14000");
  const offerId = await submitReusedId("POST /chats/chat-1/offers", "Send offer");

  await pressButton(CORRECTION_LABEL);

  expect(getBodies(`POST /offers/${offerId}/revise`)).toMatchObject([{ salaryThb: 14_000 }]);
});

test("an interview is cancelled and proposed again under a new id", async () => {
  const route = "POST /chats/chat-1/interviews";
  await openChat(adapters);
  await pressButton("Suggest an interview");
  const interviewId = await submitReusedId(route, "Send invitation");
  adapters.server.setHandler(
    `POST /interviews/${interviewId}/cancel`,
    buildInterview({ status: "cancelled" }),
  );

  await pressButton(CORRECTION_LABEL);

  expect(getBodies(`POST /interviews/${interviewId}/cancel`)).toHaveLength(1);
  expect(new Set(getBodies(route).map(({ id }) => id)).size).toBe(2);
});

test("a task is edited", async () => {
  await renderApp(adapters, buildHelper());
  await pressControl("tab", "Tasks");
  await pressButton("Add task");
  await typeText("Title", "Syrup, 5 ml");
  const taskId = await submitReusedId("POST /hires/hire-1/tasks", "Add to the list");

  await pressButton(CORRECTION_LABEL);

  expect(getBodies(`PUT /tasks/${taskId}`)).toMatchObject([{ title: "Syrup, 5 ml", version: 1 }]);
});

test("a job post is edited", async () => {
  adapters.server.setHandler("GET /job-posts", { items: [], nextCursor: null });
  await renderApp(adapters, buildFamily());
  await pressControl("tab", "More");
  await pressButton("Job posts");
  await pressButton("New post");
  await typeText("About the job", "Cook");
  await typeText("Lowest salary", "12,000");
  await typeText("Highest salary", "14,000");
  const jobPostId = await submitReusedId("POST /job-posts", "Post job", pressButton);

  await pressButton(CORRECTION_LABEL);

  expect(getBodies(`PUT /job-posts/${jobPostId}`)).toMatchObject([{ description: "Cook" }]);
});

test("a report is followed by a second one", async () => {
  const route = "POST /users/helper-1/reports";
  await openChat(adapters);
  await pressButton("Report");
  await pressControl("radio", "Fraud");
  await submitReusedId(route, "Submit report");

  await pressButton("Add this to it");

  expect(new Set(getBodies(route).map(({ id }) => id)).size).toBe(2);
});

test("a hidden reference is corrected", async () => {
  const route = "POST /hires/hire-1/references";
  adapters.server.setHandler("GET /hires/hire-1/references", {
    status: "open",
    opensAt: "2027-01-04T00:00:00Z",
    written: null,
    received: null,
    receivedHiddenUntil: null,
  });
  await openHire(adapters);
  await pressButton("Write a reference");
  await pressControl("radio", "5 out of 5");
  await typeText("What should others know?", "Fair");
  const id = await submitReusedId(route, "Send reference");

  await pressButton(CORRECTION_LABEL);

  expect(getBodies(route)[1]).toMatchObject({ id, isCorrection: true });
});
