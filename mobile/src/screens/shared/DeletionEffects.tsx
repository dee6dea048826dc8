import { useTranslation } from "react-i18next";

import { IconTile } from "../../components/IconTile";
import { ListGroup, ListRow } from "../../components/List";
import { Notice } from "../../components/Notice";

const EFFECTS = [
  { name: "profile", icon: "person-remove", tone: "danger" },
  { name: "hires", icon: "briefcase", tone: "cooking" },
  { name: "messages", icon: "chatbubbles", tone: "laundry" },
] as const;

export function DeletionEffects({ hasSubscriptionWarning }: { hasSubscriptionWarning: boolean }) {
  const { t } = useTranslation();
  return (
    <>
      <ListGroup>
        {EFFECTS.map(({ name, icon, tone }) => (
          <ListRow
            key={name}
            leading={<IconTile icon={icon} tone={tone} />}
            label={t(`deletion.${name}.title`)}
            description={t(`deletion.${name}.description`)}
          />
        ))}
      </ListGroup>
      {hasSubscriptionWarning && (
        <Notice icon="card-outline" message={t("deletion.subscription")} />
      )}
    </>
  );
}
