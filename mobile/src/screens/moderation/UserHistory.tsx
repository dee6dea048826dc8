import { useTranslation } from "react-i18next";

import { useListAuditEntriesInfiniteQuery } from "../../api/moderation";
import { Button } from "../../components/Button";
import { IconTile } from "../../components/IconTile";
import { ListGroup, ListRow } from "../../components/List";
import { Notice } from "../../components/Notice";
import { formatDateTime } from "../../i18n/dates";
import { getErrorMessage } from "../../i18n/labels";
import { AUDIT_TILES, getAuditActorName } from "./auditEntries";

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
        <ListRow
          key={entry.id}
          leading={<IconTile {...AUDIT_TILES[entry.action]} />}
          label={t(`audit.actions.${entry.action}`)}
          description={`${formatDateTime(t, entry.createdAt)}\n${getAuditActorName(t, entry)}`}
        />
      ))}
      {query.hasNextPage && (
        <Button variant="ghost" label={t("users.showEarlier")} onPress={query.fetchNextPage} />
      )}
    </ListGroup>
  );
}
