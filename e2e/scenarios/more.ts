import { openTab, type Scenario } from "../support/scenarios";

export const moreScenarios: Scenario[] = [
  {
    name: "more-family",
    role: "family",
    user: "claire",
    open: (context) => openTab(context, "More"),
  },
  {
    name: "more-helper",
    role: "helper",
    user: "mali",
    open: (context) => openTab(context, "More"),
  },
  { name: "more-admin", role: "admin", user: "admin", open: (context) => openTab(context, "More") },
];
