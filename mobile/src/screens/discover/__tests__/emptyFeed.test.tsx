import { act, screen } from "@testing-library/react-native";

import { pressButton, pressControl, typeText } from "../../../test-utils/controls";
import { createFakeAdapters, type FakeAdapters } from "../../../test-utils/fakes";
import { buildApiError, type RecordedRequest } from "../../../test-utils/fakes/server";
import { buildFeedPage } from "../../../test-utils/helperCards";
import { renderApp } from "../../../test-utils/renderApp";
import { buildFamily } from "../../../test-utils/users";

let adapters: FakeAdapters;

beforeEach(() => {
  adapters = createFakeAdapters();
});

describe("with filters that match nobody", () => {
  beforeEach(async () => {
    adapters.server.setHandler("GET /feed", ({ params }: RecordedRequest) =>
      buildFeedPage(params?.skills ? [] : ["Mali"]),
    );
    await renderApp(adapters, buildFamily());
    await pressButton("Filters");
    await pressControl("radio", "Live-in");
    await typeText("Lowest salary", "12,000");
    await pressControl("checkbox", "First aid");
    await pressControl("checkbox", "Japanese");
    await pressButton("Show helpers");
    await screen.findByText("No more helpers match your filters");
  });

  test.each(["Live-in", "From ฿12,000", "First aid", "Japanese"])(
    "the filter %s has a chip",
    (name) => {
      expect(screen.getByRole("button", { name })).toBeOnTheScreen();
    },
  );

  test("passes are counted within the filters", () => {
    expect(adapters.server.getRequests("GET /passes").at(-1)?.params).toMatchObject({
      skills: "first_aid",
    });
  });

  test("only the passes within the filters are cleared", async () => {
    adapters.server.setHandler("GET /passes", { passCount: 1 });
    await act(async () => adapters.server.sendEvent("connected"));

    await pressButton("Show passed helpers again");

    expect(adapters.server.getRequests("DELETE /passes")).toMatchObject([
      { params: { skills: "first_aid" } },
    ]);
  });

  test("a chip removes only its own filter", async () => {
    await pressButton("First aid");

    await screen.findByText("Mali");
    expect(adapters.server.getRequests("GET /feed").at(-1)?.params).toMatchObject({
      liveIn: "yes",
      salaryMin: 12_000,
      languages: "ja",
    });
  });
});

describe("after a pass on the last helper", () => {
  beforeEach(async () => {
    adapters.server.setHandler("GET /feed", buildFeedPage(["Mali"]));
    adapters.server.setHandler("GET /passes", { passCount: 1 });
    adapters.server.setHandler("PUT /swipes/mali", undefined);
    await renderApp(adapters, buildFamily());
    await pressButton("Pass");
    await screen.findByText("You’ve seen everyone for now");
  });

  test("an undo restores the card", async () => {
    adapters.server.setHandler("DELETE /swipes/mali", undefined);

    await pressButton("Undo last swipe");

    expect(await screen.findByText("Mali")).toBeOnTheScreen();
  });

  test("passed helpers can be shown again", async () => {
    adapters.server.setHandler("DELETE /passes", undefined);

    await pressButton("Show passed helpers again");

    expect(await screen.findByText("Mali")).toBeOnTheScreen();
  });

  test("a failure to clear the passes shows the error", async () => {
    await pressButton("Show passed helpers again");

    expect(await screen.findByText(/We can’t reach Waijai/)).toBeOnTheScreen();
  });

  test("the job post form can be opened", async () => {
    await pressButton("Post a job instead");

    expect(await screen.findByText("New job post")).toBeOnTheScreen();
  });
});

test("the feed loads on retry after a server error", async () => {
  adapters.server.setHandler("GET /feed", () =>
    Promise.reject(buildApiError(500, "internal_error")),
  );
  await renderApp(adapters, buildFamily());
  await screen.findByText("That didn’t load");
  adapters.server.setHandler("GET /feed", buildFeedPage(["Mali"]));

  await pressButton("Try again");

  expect(await screen.findByText("Mali")).toBeOnTheScreen();
});
