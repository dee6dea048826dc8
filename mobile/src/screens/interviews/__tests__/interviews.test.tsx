import { screen } from "@testing-library/react-native";

import type { Interview } from "../../../domain/interviews";
import { createCallAdapters } from "../../../test-utils/calls";
import { buildMessage, serveChat } from "../../../test-utils/chats";
import { pressButton, pressControl, typeText } from "../../../test-utils/controls";
import { setUpMondayClock } from "../../../test-utils/hires";
import {
  buildInterview,
  buildScheduledInterview,
  serveOpenInterviews,
} from "../../../test-utils/interviews";
import { openChat } from "../../../test-utils/openChat";

const PROPOSAL_ROUTE = "POST /chats/chat-1/interviews";

setUpMondayClock();

async function openChatWithInterviews(...interviews: Interview[]) {
  const adapters = createCallAdapters();
  serveChat(
    adapters,
    interviews.map((interview, index) => buildMessage(index + 1, { kind: "interview", interview })),
  );
  serveOpenInterviews(adapters, interviews);
  await openChat(adapters);
  return adapters.server;
}

describe("the proposal form", () => {
  async function openForm() {
    const server = await openChatWithInterviews();
    await pressButton("Suggest an interview");
    return server;
  }

  test("sends the chosen mode and times", async () => {
    const server = await openForm();
    await pressControl("radio", "In person");
    await typeText("Place", "EmQuartier");
    await pressButton("Add another time");

    await pressButton("Send invitation");

    expect(server.getRequests(PROPOSAL_ROUTE)[0]!.body).toMatchObject({
      mode: "in_person",
      location: "EmQuartier",
      proposedTimes: ["2027-01-12T10:00:00.000+07:00", "2027-01-13T10:00:00.000+07:00"],
    });
  });

  test("requires a place for an interview in person", async () => {
    await openForm();
    await pressControl("radio", "In person");

    await pressButton("Send invitation");

    expect(await screen.findByText("Fill this in.")).toBeOnTheScreen();
  });

  test("omits a removed time", async () => {
    const server = await openForm();
    await pressButton("Add another time");
    await pressButton("Remove option 1");

    await pressButton("Send invitation");

    expect(server.getRequests(PROPOSAL_ROUTE)[0]!.body.proposedTimes).toEqual([
      "2027-01-13T10:00:00.000+07:00",
    ]);
  });

  test("rejects a time that passed while it was open", async () => {
    await openForm();
    jest.setSystemTime(new Date("2027-01-12T10:01:00+07:00"));

    await pressButton("Send invitation");

    expect(screen.getByText("This time has passed. Choose a later one.")).toBeOnTheScreen();
  });
});

describe("a received proposal", () => {
  test("cannot be confirmed before a time is chosen", async () => {
    await openChatWithInterviews(buildInterview());

    expect(await screen.findByRole("button", { name: "Confirm time" })).toBeDisabled();
  });

  test("is accepted with the chosen time", async () => {
    const server = await openChatWithInterviews(buildInterview());
    await pressControl("radio", /13 Jan, 10:00/);

    await pressButton("Confirm time");

    expect(server.getRequests("POST /interviews/interview-1/accept")).toMatchObject([
      { body: { scheduledAt: "2027-01-13T03:00:00Z" } },
    ]);
  });

  test("is declined after a confirmation", async () => {
    const server = await openChatWithInterviews(buildInterview());
    await pressButton("Decline");

    await pressButton("Yes, decline it");

    expect(server.getRequests("POST /interviews/interview-1/decline")).toHaveLength(1);
  });

  test("reads Expired after its last time", async () => {
    jest.setSystemTime(new Date("2027-01-13T10:01:00+07:00"));

    await openChatWithInterviews(buildInterview());

    expect(await screen.findByText("Expired")).toBeOnTheScreen();
  });
});

test("the proposer can cancel the proposal", async () => {
  const server = await openChatWithInterviews(buildInterview({ proposerId: "family-1" }));
  await pressButton("Cancel interview");

  await pressButton("Yes, cancel it");

  expect(server.getRequests("POST /interviews/interview-1/cancel")).toHaveLength(1);
});

describe("a scheduled video interview", () => {
  test("is pinned under the header with its time", async () => {
    await openChatWithInterviews(buildScheduledInterview());

    expect(await screen.findByText(/^Interview · Wednesday 13 Jan, 10:00/)).toBeOnTheScreen();
  });

  test("has no call button 16 minutes before its time", async () => {
    jest.setSystemTime(new Date("2027-01-13T09:44:00+07:00"));

    await openChatWithInterviews(buildScheduledInterview());

    await screen.findByTestId("interview-card");
    expect(screen.queryByRole("button", { name: "Call now" })).toBeNull();
  });

  test("can be called 15 minutes before its time", async () => {
    jest.setSystemTime(new Date("2027-01-13T09:45:00+07:00"));
    const server = await openChatWithInterviews(buildScheduledInterview());

    await pressButton("Call now");

    expect(server.getRequests("call.invite")).toHaveLength(1);
  });
});
