import type { ThunkAction, UnknownAction } from "@reduxjs/toolkit";
import type { CombinedState, EndpointDefinitions } from "@reduxjs/toolkit/query";

import type { Adapters } from "../adapters";
import type { Me } from "./types";

/** The part of the store's state that the modules of api/ read. */
export interface ApiState {
  api: CombinedState<EndpointDefinitions, string, "api">;
  session: { token: string | null; me: Me | null };
}

export type ApiThunk<Result = void> = ThunkAction<Result, ApiState, Adapters, UnknownAction>;
