import type { TFunction } from "i18next";

/** A template task reads in the interface language until its title is edited. */
export function getTaskTitle(
  t: TFunction,
  { title, templateKey }: { title: string; templateKey?: string | null },
): string {
  return templateKey ? t(`tasks.templates.${templateKey}`, { defaultValue: title }) : title;
}
