import { useTranslation } from "react-i18next";

import type { IconName } from "../../components/Icon";
import { ListGroup, ListRow } from "../../components/List";
import { Sheet } from "../../components/Sheet";

export interface FeedOption {
  icon: IconName;
  label: string;
  onPress: () => void;
}

/** The feed's less used controls, which would otherwise cover the video. */
export function FeedOptionsSheet({
  options,
  onClose,
}: {
  options: FeedOption[];
  onClose: () => void;
}) {
  const { t } = useTranslation();
  return (
    <Sheet isVisible title={t("feed.options")} onClose={onClose}>
      <ListGroup>
        {options.map(({ icon, label, onPress }) => (
          <ListRow
            key={label}
            icon={icon}
            label={label}
            hasChevron={false}
            onPress={() => {
              onClose();
              onPress();
            }}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
