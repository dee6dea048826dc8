import type { AccountAdapters } from "../account";

export const accountAdapters: AccountAdapters = {};
