import { useState } from "react";
import { useTranslation } from "react-i18next";

import {
  type HireReferences as HireReferencesState,
  useGetHireReferencesQuery,
} from "../../api/references";
import { IconTile } from "../../components/IconTile";
import { ListGroup, ListRow } from "../../components/List";
import { Text } from "../../components/Text";
import type { Hire } from "../../domain/hires";
import { formatDate } from "../../i18n/dates";
import { getUserName } from "../../i18n/labels";
import { ReferenceRow } from "./ReferenceRow";
import { ReferenceFormSheet } from "./ReferenceFormSheet";
import { ReferenceSection } from "./ReferenceSection";

/** The two references of a hire, or what the user can do about them now. */
export function HireReferences({ hire }: { hire: Hire }) {
  const { t } = useTranslation();
  const query = useGetHireReferencesQuery(hire.id);
  const [isWriting, setIsWriting] = useState(false);
  const name = getUserName(t, hire.otherUser);

  /** Says why no reference can be written now, unless the user's is already published. */
  function describeStatus({ status, opensAt, written, received }: HireReferencesState) {
    if (status === "open" || status === "published") return undefined;
    if (status === "unavailable" && received) return t("errors.reference_closed");
    const date = formatDate(t, written?.publishedAt ?? opensAt);
    return t(`references.status.${status}`, { name, date });
  }

  function renderReferences(state: HireReferencesState) {
    const { status, written, received, receivedHiddenUntil } = state;
    const statusText = describeStatus(state);
    const invitation =
      receivedHiddenUntil === null
        ? t("references.status.open", { name })
        : t("references.status.waiting", { name, date: formatDate(t, receivedHiddenUntil) });
    return (
      <>
        {(received || written || status === "open") && (
          <ListGroup>
            {received && (
              <ReferenceRow reference={received} title={t("references.from", { name })} />
            )}
            {written && <ReferenceRow isAuthor reference={written} title={t("references.own")} />}
            {status === "open" && (
              <ListRow
                leading={<IconTile icon="star" size={36} />}
                label={t("references.write")}
                description={invitation}
                onPress={() => setIsWriting(true)}
              />
            )}
          </ListGroup>
        )}
        {statusText !== undefined && (
          <Text variant="caption" color="textMuted">
            {statusText}
          </Text>
        )}
      </>
    );
  }

  return (
    <>
      <ReferenceSection query={query} hasMutedHeading>
        {renderReferences}
      </ReferenceSection>
      {isWriting && <ReferenceFormSheet hire={hire} onClose={() => setIsWriting(false)} />}
    </>
  );
}
