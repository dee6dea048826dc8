import { api } from "./client";
import { sendRequest } from "./request";

const overviewApi = api.injectEndpoints({
  endpoints: (build) => ({
    getOverview: build.query({
      queryFn: (_argument: void, context) => sendRequest(context, "GET /admin/overview"),
    }),
  }),
});

export const { useGetOverviewQuery } = overviewApi;
