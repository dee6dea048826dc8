import type { AccountAdapters } from "mobile/src/adapters/account";

export const accountAdapters: AccountAdapters = {};
