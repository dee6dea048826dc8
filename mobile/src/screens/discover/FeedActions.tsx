import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { SwipeDecision } from "../../api/types";
import { IconButton } from "../../components/IconButton";
import { Row } from "../../components/Stack";
import { touchTargets } from "../../theme/spacing";
import { AppearanceContext } from "../../theme/useTheme";

export const FEED_ACTIONS_HEIGHT = 96;
const DECISION_BUTTON_SIZE = 64;

interface Props {
  canUndo: boolean;
  onUndo: () => void;
  onDecide: (decision: SwipeDecision) => void;
  onOpenProfile: () => void;
}

export function FeedActions({ canUndo, onUndo, onDecide, onOpenProfile }: Props) {
  const { t } = useTranslation();
  return (
    <Row gap="lg" style={styles.actions}>
      <IconButton
        icon="arrow-undo"
        label={t("feed.undo")}
        size={touchTargets.regular}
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
      <IconButton
        icon="heart"
        label={t("feed.like")}
        variant="primary"
        size={DECISION_BUTTON_SIZE}
        onPress={() => onDecide("like")}
      />
      <IconButton
        icon="person"
        label={t("feed.openProfile")}
        size={touchTargets.regular}
        onPress={onOpenProfile}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  actions: { position: "absolute", bottom: 0, alignSelf: "center", height: FEED_ACTIONS_HEIGHT },
});
