import { useTranslation } from "react-i18next";

import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { Notice } from "../../components/Notice";
import { Text } from "../../components/Text";
import { Stars } from "./Stars";

interface Props {
  maskedText: string;
  rating?: number;
  onEdit: () => void;
}

/** A reference or a reply as it will be published, in place of its form's fields. */
export function MaskPreview({ maskedText, rating, onEdit }: Props) {
  const { t } = useTranslation();
  return (
    <>
      <Notice icon="eye-outline" message={t("references.preview.message")} />
      <Card>
        {rating !== undefined && <Stars rating={rating} />}
        <Text aria-live="polite">{maskedText}</Text>
      </Card>
      <Button variant="secondary" icon="create-outline" label={t("common.edit")} onPress={onEdit} />
    </>
  );
}
