import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Button } from "../../components/Button";
import { Icon } from "../../components/Icon";
import { IconButton } from "../../components/IconButton";
import { Column, Row } from "../../components/Stack";
import { Text } from "../../components/Text";
import { autoTranslationChanged } from "../../store/chatSlice";
import { useAppDispatch, useAppSelector } from "../../store/hooks";
import { contentColumn, spacing } from "../../theme/spacing";
import { useTheme } from "../../theme/useTheme";

/** Offers the chat's automatic switch after the first Translate, until the user has answered. */
export function AutoTranslationOffer({ chatId }: { chatId: string }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const dispatch = useAppDispatch();
  const isOffered = useAppSelector(
    ({ chat }) => chatId in chat.translatedChatIds && !(chatId in chat.stored.isAutoTranslated),
  );
  if (!isOffered) return null;

  const answerOffer = (isOn: boolean) => dispatch(autoTranslationChanged({ chatId, isOn }));
  return (
    <Column style={[styles.bar, { backgroundColor: colors.surface, borderColor: colors.border }]}>
      <Row style={styles.content}>
        <Icon name="language" size={20} color="primary" />
        <Column isFlexible>
          <Text variant="captionStrong" aria-live="polite">
            {t("chat.autoTranslateOffer")}
          </Text>
        </Column>
        <Button variant="tonal" label={t("chat.turnOn")} onPress={() => answerOffer(true)} />
        <IconButton
          variant="plain"
          icon="close"
          label={t("chat.noThanks")}
          onPress={() => answerOffer(false)}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1, borderBottomWidth: 1 },
  content: { ...contentColumn, paddingLeft: spacing.lg, padding: spacing.xs },
});
