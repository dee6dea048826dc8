import { useTranslation } from "react-i18next";

import { useListAuditEntriesInfiniteQuery } from "../../api/moderation";
import { Button } from "../../components/Button";
import { ListGroup } from "../../components/List";
import { Notice } from "../../components/Notice";
import { getErrorMessage } from "../../i18n/labels";
import { AuditRow } from "./AuditRow";

/** The audit log's entries about one user. It renders nothing if there are none. */
export function UserHistory({ userId }: { userId: string }) {
  const { t } = useTranslation();
  const query = useListAuditEntriesInfiniteQuery({ targetUserId: userId });
  const entries = query.currentData?.pages.flatMap((page) => page.items) ?? [];

  if (query.error) {
    return (
      <Notice
        title={t("users.history")}
        message={getErrorMessage(t, query.error)}
        action={{ label: t("common.retry"), onPress: query.refetch }}
      />
    );
  }
  if (entries.length === 0) return null;
  return (
    <ListGroup title={t("users.history")}>
      {entries.map((entry) => (
        <AuditRow key={entry.id} entry={entry} />
      ))}
      {query.hasNextPage && (
        <Button variant="ghost" label={t("users.showEarlier")} onPress={query.fetchNextPage} />
      )}
    </ListGroup>
  );
}
