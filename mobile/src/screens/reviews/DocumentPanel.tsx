import { Image } from "expo-image";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useAdapters } from "../../adapters";
import { Button } from "../../components/Button";
import { Icon } from "../../components/Icon";
import { Column, Row } from "../../components/Stack";
import { Text } from "../../components/Text";
import { ZoomViewer } from "../../components/ZoomViewer";
import { useAppSelector } from "../../store/hooks";
import { radii, spacing } from "../../theme/spacing";
import { useTheme } from "../../theme/useTheme";

interface Props {
  documentId: string;
  field: "document" | "workPermit";
}

export function DocumentPanel({ documentId, field }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { apiUrl } = useAdapters();
  const token = useAppSelector((state) => state.session.token);
  const [hasFailed, setHasFailed] = useState(false);
  const [isEnlarged, setIsEnlarged] = useState(false);
  // A new source object would fetch the document again, and the server logs each fetch.
  const source = useMemo(
    () => ({
      uri: `${apiUrl}/admin/documents/${documentId}`,
      headers: { Authorization: `Bearer ${token}` },
    }),
    [apiUrl, documentId, token],
  );
  const label = t(`editorSteps.${field}.label`);
  const image = (
    <Image
      accessibilityLabel={label}
      source={source}
      contentFit="contain"
      cachePolicy="none"
      allowDownscaling={false}
      onError={() => setHasFailed(true)}
      style={styles.image}
    />
  );

  return (
    <Column gap="sm" isFlexible style={[styles.panel, { backgroundColor: colors.surfaceAlt }]}>
      <Row gap="xs">
        <Icon name="lock-closed" size={13} color="textMuted" />
        <Text variant="footnote" color="textMuted">
          {t(field === "document" ? "review.adminsOnly" : "review.permitAdminsOnly")}
        </Text>
      </Row>
      {hasFailed ? (
        <Column isFlexible style={styles.failure}>
          <Text variant="caption" color="danger" align="center">
            {t("review.documentFailed")}
          </Text>
        </Column>
      ) : (
        image
      )}
      <Button
        variant="ghost"
        icon={hasFailed ? "refresh" : "expand-outline"}
        label={t(hasFailed ? "common.retry" : "review.enlarge")}
        onPress={() => (hasFailed ? setHasFailed(false) : setIsEnlarged(true))}
      />
      {isEnlarged && (
        <ZoomViewer title={label} onClose={() => setIsEnlarged(false)}>
          {image}
        </ZoomViewer>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  panel: { padding: spacing.sm, paddingTop: spacing.md, paddingBottom: 0, borderRadius: radii.lg },
  image: { flex: 1 },
  failure: { justifyContent: "center" },
});
