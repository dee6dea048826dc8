import { api } from "./client";
import type { Schemas } from "./types";

const agreementsApi = api.injectEndpoints({
  endpoints: (build) => ({
    getAgreement: build.query<Schemas["AgreementResponse"], string>({
      query: (hireId) => ({ url: `/hires/${hireId}/agreement` }),
    }),
  }),
});

export const { useGetAgreementQuery } = agreementsApi;
