import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import type { IconName } from "../../components/Icon";
import { ListGroup, ListRow } from "../../components/List";
import { Sheet } from "../../components/Sheet";

/** An option whose handler is undefined is left out. */
interface Props {
  onPause?: () => void;
  onShowNext?: () => void;
  onShowPrevious?: () => void;
  onClose: () => void;
}

/** The feed's less used controls, which would otherwise cover the video. */
export function FeedOptionsSheet({ onPause, onShowNext, onShowPrevious, onClose }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function renderOption(icon: IconName, label: string, onSelect: () => void) {
    function selectOption() {
      onClose();
      onSelect();
    }
    return <ListRow icon={icon} label={label} hasChevron={false} onPress={selectOption} />;
  }

  return (
    <Sheet isVisible title={t("feed.options")} onClose={onClose}>
      <ListGroup>
        {onPause && renderOption("pause-outline", t("video.pause"), onPause)}
        {onShowNext && renderOption("arrow-down", t("feed.next"), onShowNext)}
        {onShowPrevious && renderOption("arrow-up", t("feed.previous"), onShowPrevious)}
        {renderOption("briefcase-outline", t("jobs.myPosts"), () =>
          navigation.navigate("JobPosts"),
        )}
      </ListGroup>
    </Sheet>
  );
}
