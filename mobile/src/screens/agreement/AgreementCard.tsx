import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useAdapters } from "../../adapters";
import { useGetAgreementQuery } from "../../api/agreements";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { IconTile } from "../../components/IconTile";
import { ErrorNotice } from "../../components/Notice";
import { Column, Row } from "../../components/Stack";
import { Text } from "../../components/Text";
import { parseBangkokTime } from "../../domain/dates";
import type { Hire } from "../../domain/hires";
import { buildAgreementHtml, listAgreementLanguages } from "./agreementDocument";
import { loadAgreementStyles } from "./agreementStyles";

/** Makes the hire's agreement as a PDF and opens the share sheet. */
export function AgreementCard({ hire }: { hire: Hire }) {
  const { t } = useTranslation();
  const { readAssetBase64, sharePdf } = useAdapters();
  const { currentData: loadedAgreement, refetch } = useGetAgreementQuery(hire.id);
  const [shareError, setShareError] = useState<unknown>();

  async function shareAgreement() {
    setShareError(undefined);
    try {
      // A language or the translation of the notes may have changed. Offline, `data` is cached.
      const { data: agreement, error } = await refetch();
      if (!agreement) throw error;
      const styles = await loadAgreementStyles(readAssetBase64);
      const fileName = `waijai-agreement-${parseBangkokTime(hire.startedAt).toISODate()}.pdf`;
      await sharePdf(fileName, buildAgreementHtml(hire, agreement, styles));
    } catch (error) {
      setShareError(error);
    }
  }

  const languages = loadedAgreement ? listAgreementLanguages(loadedAgreement) : [];
  const languageNames = languages.map((language) => t(`languages.${language}`));
  return (
    <Card>
      <Row gap="md">
        <IconTile icon="document-text" size={44} />
        <Column isFlexible>
          <Text role="heading" variant="bodyStrong">
            {t("agreement.title")}
          </Text>
          <Text variant="caption" color="textMuted">
            {[t("agreement.format"), ...languageNames].join(" · ")}
          </Text>
        </Column>
      </Row>
      <Text variant="caption" color="textMuted">
        {t("agreement.description")}
      </Text>
      <ErrorNotice error={shareError} />
      <Button
        variant="tonal"
        icon="share-outline"
        label={t("agreement.share")}
        onPress={shareAgreement}
      />
    </Card>
  );
}
