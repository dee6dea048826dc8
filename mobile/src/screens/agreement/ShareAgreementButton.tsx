import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useAdapters } from "../../adapters";
import { type Agreement, useLazyGetAgreementQuery } from "../../api/agreements";
import { Button } from "../../components/Button";
import { ConfirmActionSheet } from "../../components/ConfirmActionSheet";
import { ErrorNotice } from "../../components/Notice";
import { parseBangkokTime } from "../../domain/dates";
import { buildAgreementHtml, isTranslationMissing } from "./agreementDocument";
import { loadAgreementStyles } from "./agreementStyles";

interface Props {
  hireId: string;
  /** Defaults to the terms that were accepted last. */
  termsId?: string;
  /** The copy to share when the server cannot be reached. */
  cachedAgreement: Agreement | undefined;
  variant?: "primary" | "tonal";
}

/** Makes the hire's agreement as a PDF and opens the share sheet. */
export function ShareAgreementButton({
  hireId,
  termsId,
  cachedAgreement,
  variant = "tonal",
}: Props) {
  const { t } = useTranslation();
  const { readAssetBase64, sharePdf } = useAdapters();
  const [fetchAgreement] = useLazyGetAgreementQuery();
  const [untranslatedAgreement, setUntranslatedAgreement] = useState<Agreement>();
  const [shareError, setShareError] = useState<unknown>();

  async function shareAgreement(agreement: Agreement) {
    const styles = await loadAgreementStyles(readAssetBase64);
    const date = parseBangkokTime(agreement.terms.acceptedAt).toISODate();
    await sharePdf(`waijai-agreement-${date}.pdf`, buildAgreementHtml(agreement, styles));
  }

  async function prepareAgreement() {
    setShareError(undefined);
    try {
      // The translation of the notes may have arrived. The request also asks for a missing one.
      const { data: agreement = cachedAgreement, error } = await fetchAgreement({
        hireId,
        termsId,
      });
      if (!agreement) throw error;
      if (isTranslationMissing(agreement)) setUntranslatedAgreement(agreement);
      else await shareAgreement(agreement);
    } catch (error) {
      setShareError(error);
    }
  }

  return (
    <>
      <ErrorNotice error={shareError} />
      <Button
        variant={variant}
        icon="share-outline"
        label={t("agreement.share")}
        onPress={prepareAgreement}
      />
      {untranslatedAgreement && (
        <ConfirmActionSheet
          isVisible
          title={t("agreement.untranslated.title")}
          message={t("agreement.untranslated.message")}
          confirmLabel={t("agreement.untranslated.confirm")}
          onConfirm={() => shareAgreement(untranslatedAgreement)}
          onClose={() => setUntranslatedAgreement(undefined)}
        />
      )}
    </>
  );
}
