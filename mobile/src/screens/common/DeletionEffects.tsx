import { useTranslation } from "react-i18next";

import { Notice } from "../../components/Notice";
import { KeyPoints } from "./KeyPoints";

const EFFECTS = [
  { name: "profile", icon: "person-remove", tone: "danger" },
  { name: "hires", icon: "briefcase", tone: "orange" },
  { name: "messages", icon: "chatbubbles", tone: "blue" },
  { name: "agreements", icon: "document-text", tone: "neutral" },
] as const;

export function DeletionEffects({ hasSubscriptionWarning }: { hasSubscriptionWarning: boolean }) {
  const { t } = useTranslation();
  return (
    <>
      <KeyPoints
        points={EFFECTS.map(({ name, ...point }) => ({
          ...point,
          title: t(`deletion.${name}.title`),
          description: t(`deletion.${name}.description`),
        }))}
      />
      {hasSubscriptionWarning && (
        <Notice icon="card-outline" message={t("deletion.subscription")} />
      )}
    </>
  );
}
