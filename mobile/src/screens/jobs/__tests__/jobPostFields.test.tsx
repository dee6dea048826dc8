import { fireEvent, screen } from "@testing-library/react-native";

import { pressButton, pressControl, typeText } from "../../../test-utils/controls";
import { createFakeAdapters, type FakeAdapters } from "../../../test-utils/fakes";
import { buildPage, setUpMondayClock } from "../../../test-utils/hires";
import { buildJobPost } from "../../../test-utils/jobPosts";
import { renderApp } from "../../../test-utils/renderApp";
import { buildFamily, buildHelper } from "../../../test-utils/users";

const POST = buildJobPost();

let adapters: FakeAdapters;

setUpMondayClock();

beforeEach(() => {
  adapters = createFakeAdapters();
});

async function searchDistrict(query: string) {
  await pressButton(/^District,/);
  await typeText("District or neighbourhood", query);
}

test("a new post carries every field of the form", async () => {
  adapters.server.setHandler("GET /job-posts", buildPage([POST]));
  await renderApp(adapters, buildFamily());
  await pressControl("tab", "More");
  await pressButton("Job posts");
  await pressButton("New post");

  await pressButton("Add a child");
  await pressButton("4 years");
  await pressControl("checkbox", "Cat");
  await pressControl("checkbox", "Mon");
  await pressControl("checkbox", "Cooking");
  await typeText("About the job", "Swimming");
  await typeText("Lowest salary", "6,000");
  await typeText("Highest salary", "8,000");
  await searchDistrict("Sathon");
  await pressControl("radio", "Sathon");
  await pressControl("radio", "Live-in or out");
  fireEvent(screen.UNSAFE_getAllByType(adapters.DateTimePicker)[0]!, "change", "2027-03-06");
  await pressButton("Post job");

  expect(adapters.server.getRequests("POST /job-posts")[0]?.body).toEqual({
    id: expect.any(String),
    roleType: "nanny",
    childAges: [4],
    pets: ["cat"],
    tasks: ["childcare", "cooking"],
    weekdays: [2, 3, 4, 5],
    startTime: "08:00",
    endTime: "17:00",
    description: "Swimming",
    salaryMin: 6_000,
    salaryMax: 8_000,
    district: "1028",
    liveIn: "either",
    startDate: "2027-03-06",
  });
});

describe("a helper", () => {
  beforeEach(async () => {
    adapters.server.setHandler("GET /job-board", buildPage([POST]));
    adapters.server.setHandler("GET /job-board/post-1", POST);
    await renderApp(adapters, buildHelper());
  });

  test("filters the board by district, task and salary", async () => {
    await pressButton("Filters");

    await searchDistrict("Sathon");
    await pressControl("checkbox", "Sathon");
    await pressButton("Done");
    await pressControl("checkbox", "Laundry");
    await pressControl("checkbox", "฿18,000");
    await pressButton("Show jobs");

    expect(adapters.server.getRequests("GET /job-board").at(-1)?.params).toMatchObject({
      districts: "1028",
      tasks: "laundry",
      salaryMin: 18_000,
    });
  });

  test("reports the family from its post", async () => {
    await pressButton(/Nanny for twins/);

    await pressButton("Report");
    await pressControl("radio", "Fraud");
    await pressButton("Submit report");

    expect(adapters.server.getRequests("POST /users/family-1/reports")).toMatchObject([
      { body: { jobPostId: "post-1" } },
    ]);
  });
});

describe("a post's free text", () => {
  beforeEach(async () => {
    const post = buildJobPost({
      title: "ナニー",
      schedule: "平日",
      description: "お迎え",
      householdNote: "猫がいます",
    });
    adapters.server.setHandler("GET /job-board", buildPage([post]));
    adapters.server.setHandler("GET /job-board/post-1", post);
    adapters.server.setHandler("POST /translations", ({ body }) => ({
      text: `${body.source} ${body.id}`,
      language: "th",
    }));
    await renderApp(adapters, buildHelper());
  });

  test.each(["job_post_title post-1", "job_post_schedule post-1"])(
    "is translated on the card: %s",
    async (expectedText) => {
      expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    },
  );

  test.each(["job_post_description post-1", "household_note family-1"])(
    "is translated in the detail: %s",
    async (expectedText) => {
      await pressButton(/job_post_title/);

      expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    },
  );
});
