import type { TFunction } from "i18next";

import type { Schemas } from "../../api/types";
import { getDistrictName } from "../../domain/districts";

/** 28 · Nanny · Sathon */
export function formatHelperSummary(t: TFunction, language: string, helper: Schemas["HelperCard"]) {
  const district = getDistrictName(helper.district, language);
  return [helper.age, t(`roleTypes.${helper.roleType}`), district].join(" · ");
}

/** Nanny · Sathon · Live-out */
export function formatWorkSummary(t: TFunction, language: string, helper: Schemas["HelperCard"]) {
  const district = getDistrictName(helper.district, language);
  return [t(`roleTypes.${helper.roleType}`), district, t(`liveIn.${helper.liveIn}`)].join(" · ");
}
