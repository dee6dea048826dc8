import { openMoreItem, openTab } from "../support/navigation";
import { EMPTY_PAGE, type Scenario } from "../support/scenarios";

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
  {
    name: "notifications-family",
    role: "family",
    user: "emma",
    open: (context) => openMoreItem(context, "Notifications"),
    request: { path: /^\/notifications$/, emptyBody: EMPTY_PAGE },
    rows: { getAll: ({ page }) => page.getByTestId("notification") },
  },
  {
    name: "notifications-helper",
    role: "helper",
    user: "mali",
    options: { permissions: [] },
    open: (context) => openMoreItem(context, "Notifications"),
  },
];
