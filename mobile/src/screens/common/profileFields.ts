/** How a profile's fields read in the helper's summary and in the admin's review. */
import { useTranslation } from "react-i18next";

import type { IconName } from "../../components/Icon";
import { getDistrictName } from "../../domain/districts";
import { computeAge, type FieldStep, type ValidProfile } from "../../domain/helperProfile";
import { formatBaht } from "../../domain/numbers";

export const FIELD_ICONS: Record<FieldStep, IconName> = {
  displayName: "person-outline",
  birthYear: "calendar-outline",
  district: "location-outline",
  roleType: "briefcase-outline",
  experienceYears: "ribbon-outline",
  skills: "sparkles-outline",
  languages: "language-outline",
  salaryThb: "wallet-outline",
  liveIn: "home-outline",
  video: "videocam-outline",
  document: "id-card-outline",
  workPermit: "document-text-outline",
};

export function useFieldFormatter() {
  const { t, i18n } = useTranslation();
  const formatters: { [Step in FieldStep]: (value: ValidProfile[Step]) => string } = {
    displayName: (name) => name,
    birthYear: (year) => t("editor.yearAndAge", { year, age: computeAge(year) }),
    district: (code) => getDistrictName(code, i18n.language),
    roleType: (roleType) => t(`roleTypes.${roleType}`),
    experienceYears: (count) => t("common.years", { count }),
    skills: (skills) => skills.map((skill) => t(`skills.${skill}`)).join(", "),
    languages: (languages) => languages.map((language) => t(`languages.${language}`)).join(", "),
    salaryThb: formatBaht,
    liveIn: (liveIn) => t(`liveIn.${liveIn}`),
    video: () => t("upload.done"),
    document: () => t("upload.done"),
    workPermit: (id) => t(id ? "upload.done" : "workPermit.optional"),
  };
  return <Step extends FieldStep>(step: Step, value: ValidProfile[Step]) => formatters[step](value);
}
