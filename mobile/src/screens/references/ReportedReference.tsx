import type { PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";

import type { Schemas } from "../../api/types";
import { Badge } from "../../components/Badge";
import { Notice } from "../../components/Notice";
import { Row } from "../../components/Stack";
import { RemoveReferenceButton } from "./RemoveReferenceButton";

/** The text that a report is about, for an admin. */
export function ReportedReference({
  id,
  part,
  text,
  children,
}: PropsWithChildren<Schemas["ReportedReference"]>) {
  const { t } = useTranslation();
  const title = t(part === "text" ? "references.single" : "references.reply.title");
  return (
    <>
      <Notice tone="neutral" icon="star-outline" title={title} message={text}>
        {children}
      </Notice>
      {id === null ? (
        <Row>
          <Badge tone="neutral" icon="trash-outline" label={t("references.remove.done")} />
        </Row>
      ) : (
        <RemoveReferenceButton referenceId={id} part={part} />
      )}
    </>
  );
}
