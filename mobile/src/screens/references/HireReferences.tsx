import { useState } from "react";
import { useTranslation } from "react-i18next";

import {
  type HireReferences as HireReferencesState,
  useGetHireReferencesQuery,
} from "../../api/references";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { IconTile } from "../../components/IconTile";
import { Notice } from "../../components/Notice";
import { Row } from "../../components/Stack";
import { Text } from "../../components/Text";
import type { Hire } from "../../domain/hires";
import { formatDate } from "../../i18n/dates";
import { getUserName } from "../../i18n/labels";
import { ReferenceCard } from "./ReferenceCard";
import { ReferenceFormSheet } from "./ReferenceFormSheet";
import { ReferenceSection } from "./ReferenceSection";

/** The two references of a hire, or what the user can do about them now. */
export function HireReferences({ hire }: { hire: Hire }) {
  const { t } = useTranslation();
  const query = useGetHireReferencesQuery(hire.id);
  const [isWriting, setIsWriting] = useState(false);
  const name = getUserName(t, hire.otherUser);

  function renderStatus(state: HireReferencesState) {
    const { status, opensAt, written, received, receivedHiddenUntil } = state;
    if (status === "published") return null;
    if (status === "unavailable" && received) {
      return <Notice tone="neutral" icon="time-outline" message={t("errors.reference_closed")} />;
    }
    if (status !== "open") {
      const date = formatDate(t, written?.publishedAt ?? opensAt);
      const icon = status === "too_early" ? "time-outline" : "eye-off-outline";
      return (
        <Notice
          tone="neutral"
          icon={icon}
          message={t(`references.status.${status}`, { name, date })}
        />
      );
    }
    return (
      <Card>
        <Row gap="md">
          <IconTile icon="star" />
          <Text>
            {receivedHiddenUntil === null
              ? t("references.status.open", { name })
              : t("references.status.waiting", { name, date: formatDate(t, receivedHiddenUntil) })}
          </Text>
        </Row>
        <Button label={t("references.write")} onPress={() => setIsWriting(true)} />
      </Card>
    );
  }

  return (
    <>
      <ReferenceSection query={query} hasMutedHeading>
        {(state) => (
          <>
            {state.received && (
              <ReferenceCard reference={state.received} title={t("references.from", { name })} />
            )}
            {state.written && (
              <ReferenceCard isAuthor reference={state.written} title={t("references.own")} />
            )}
            {renderStatus(state)}
          </>
        )}
      </ReferenceSection>
      {isWriting && <ReferenceFormSheet hire={hire} onClose={() => setIsWriting(false)} />}
    </>
  );
}
