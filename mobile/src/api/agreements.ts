import { api } from "./client";
import { sendRequest } from "./request";

const agreementsApi = api.injectEndpoints({
  endpoints: (build) => ({
    getAgreement: build.query({
      queryFn: (hireId: string, context) =>
        sendRequest(context, "GET /hires/{hire_id}/agreement", { path: { hire_id: hireId } }),
    }),
  }),
});

export const { useGetAgreementQuery } = agreementsApi;
