import type { TFunction } from "i18next";

import type { Schemas } from "../api/types";

/** "Live-in nanny for 2 children", or the title that a post from release 1.0.0 has instead. */
export function formatJobHeadline(t: TFunction, post: Schemas["JobHeadline"]): string {
  const { roleType, liveIn, childAges, weekdays } = post;
  if (roleType === null) return post.title;
  const role = t(liveIn === "yes" ? `jobs.liveInRoles.${roleType}` : `roleTypes.${roleType}`);
  const [age] = childAges;
  if (roleType === "maid" || age === undefined) {
    const days = t("offers.terms.days", { count: weekdays.length });
    return t("jobs.headlines.days", { role, days });
  }
  if (childAges.length > 1) return t("jobs.headlines.children", { role, total: childAges.length });
  return age === 0
    ? t("jobs.headlines.baby", { role })
    : t("jobs.headlines.child", { role, count: age });
}

export function formatChildAge(t: TFunction, age: number): string {
  return age === 0 ? t("jobs.underOne") : t("jobs.childAge", { count: age });
}
