import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { SwipeDecision } from "../../api/types";
import { IconButton } from "../../components/IconButton";
import { Row } from "../../components/Stack";
import { AppearanceContext } from "../../theme/useTheme";

export const FEED_ACTIONS_HEIGHT = 88;
const DECISION_BUTTON_SIZE = 64;

interface Props {
  canUndo: boolean;
  onUndo: () => void;
  onDecide: (decision: SwipeDecision) => void;
  onOpenProfile: () => void;
  onOpenOptions: () => void;
}

/** Pass and Like lead. The profile is secondary, and the outer two controls have no circle. */
export function FeedActions({ canUndo, onUndo, onDecide, onOpenProfile, onOpenOptions }: Props) {
  const { t } = useTranslation();
  return (
    <Row gap="md" style={styles.actions}>
      <IconButton
        icon="arrow-undo"
        label={t("feed.undo")}
        variant="plain"
        isDisabled={!canUndo}
        onPress={onUndo}
      />
      <AppearanceContext value="light">
        <IconButton
          icon="close"
          label={t("feed.pass")}
          variant="surface"
          size={DECISION_BUTTON_SIZE}
          onPress={() => onDecide("pass")}
        />
      </AppearanceContext>
      <IconButton icon="person" label={t("feed.openProfile")} onPress={onOpenProfile} />
      <IconButton
        icon="heart"
        label={t("feed.like")}
        variant="primary"
        size={DECISION_BUTTON_SIZE}
        onPress={() => onDecide("like")}
      />
      <IconButton
        icon="ellipsis-horizontal"
        label={t("feed.options")}
        variant="plain"
        onPress={onOpenOptions}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  actions: { position: "absolute", bottom: 0, alignSelf: "center", height: FEED_ACTIONS_HEIGHT },
});
