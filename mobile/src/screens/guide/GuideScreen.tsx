import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useGetGuideQuery } from "../../api/guides";
import { useGetHiresQuery } from "../../api/hires";
import { Button } from "../../components/Button";
import { Header } from "../../components/Header";
import { Notice } from "../../components/Notice";
import { Screen, ScrollBody } from "../../components/Screen";
import { Skeleton, SkeletonBlock } from "../../components/Skeleton";
import { StateView } from "../../components/StateView";
import {
  type Guide,
  type GuideEntry,
  type GuideEntryKind,
  isGuideClosed,
  isGuideEditable,
  isGuideFrozen,
} from "../../domain/guides";
import type { Hire } from "../../domain/hires";
import { getUserName } from "../../i18n/labels";
import type { ScreenProps } from "../../navigation/types";
import { useMe } from "../../store/hooks";
import { radii } from "../../theme/spacing";
import { OfflineNotice } from "../common/OfflineNotice";
import { QueryView } from "../common/QueryView";
import { useReadScreenNotifications } from "../notifications/useReadScreenNotifications";
import { DeleteEntrySheet } from "./DeleteEntrySheet";
import { ENTRY_FORMS } from "./EntryForms";
import { GuideSections } from "./GuideSections";

export function GuideScreen({ navigation, route }: ScreenProps<"Guide">) {
  const { t } = useTranslation();
  const { role } = useMe();
  const hiresQuery = useGetHiresQuery();
  const hire = hiresQuery.currentData?.items.find(({ id }) => id === route.params.hireId);
  useReadScreenNotifications("Guide", route.params.hireId);

  function renderGuide() {
    if (!hire && hiresQuery.isFetching) return <GuideSkeleton />;
    return hire && !isGuideClosed(hire, role) ? <OpenGuide hire={hire} /> : <ClosedGuide />;
  }

  return (
    <Screen>
      <Header
        title={t("guide.title")}
        subtitle={hire && t("guide.sharedWith", { name: getUserName(t, hire.otherUser) })}
        onBack={navigation.goBack}
      />
      <OfflineNotice />
      <QueryView query={hiresQuery} skeleton={<GuideSkeleton />}>
        {renderGuide}
      </QueryView>
    </Screen>
  );
}

function OpenGuide({ hire }: { hire: Hire }) {
  const { role } = useMe();
  const query = useGetGuideQuery(hire.id);
  const [form, setForm] = useState<{ kind: GuideEntryKind; entry?: GuideEntry } | null>(null);
  const [entryToDelete, setEntryToDelete] = useState<GuideEntry | null>(null);
  const isEditable = isGuideEditable(hire, role);
  const isDeletable = role === "family" && !isEditable && !isGuideFrozen(hire);
  const openNewEntry = isEditable ? (kind: GuideEntryKind) => setForm({ kind }) : undefined;
  const EntryForm = form && ENTRY_FORMS[form.kind];

  function renderEntries({ entries, isPartial = false }: Guide) {
    if (entries.length === 0 && !isPartial) return <EmptyGuide onAdd={openNewEntry} />;
    return (
      <ScrollBody onRefresh={query.refetch}>
        <RestrictionNotice hire={hire} isPartial={isPartial} />
        <GuideSections
          entries={entries}
          onAdd={openNewEntry}
          onEdit={isEditable ? (entry) => setForm({ kind: entry.kind, entry }) : undefined}
          onDelete={isDeletable ? setEntryToDelete : undefined}
        />
      </ScrollBody>
    );
  }

  return (
    <>
      <QueryView query={query} skeleton={<GuideSkeleton />}>
        {(guide) => (guide ? renderEntries(guide) : <ClosedGuide />)}
      </QueryView>
      {EntryForm && <EntryForm hireId={hire.id} entry={form.entry} onClose={() => setForm(null)} />}
      {entryToDelete && (
        <DeleteEntrySheet
          hireId={hire.id}
          entry={entryToDelete}
          onClose={() => setEntryToDelete(null)}
        />
      )}
    </>
  );
}

function RestrictionNotice({ hire, isPartial }: { hire: Hire; isPartial: boolean }) {
  const { t } = useTranslation();
  const isFamily = useMe().role === "family";
  const name = getUserName(t, hire.otherUser);
  if (isPartial) return <Notice icon="lock-closed-outline" message={t("guide.partial")} />;
  if (!isFamily) return null;
  if (hire.status === "active" && hire.visibility === "hidden") {
    return <Notice icon="eye-off-outline" message={t("guide.partialForHelper", { name })} />;
  }
  return (
    isGuideFrozen(hire) && (
      <Notice icon="lock-closed-outline" message={t("guide.frozen", { name })} />
    )
  );
}

function EmptyGuide({ onAdd }: { onAdd?: (kind: GuideEntryKind) => void }) {
  const { t } = useTranslation();
  const isHelper = useMe().role === "helper";
  if (!onAdd) {
    const message = isHelper ? t("guide.empty.helperMessage") : undefined;
    return <StateView icon="book" title={t("guide.empty.title")} message={message} />;
  }
  return (
    <StateView
      icon="book"
      title={t("guide.empty.familyTitle")}
      message={t("guide.empty.familyMessage")}
      action={{ label: t("guide.child.add"), icon: "happy-outline", onPress: () => onAdd("child") }}
    >
      <Button
        variant="secondary"
        icon="call-outline"
        label={t("guide.contact.add")}
        onPress={() => onAdd("contact")}
      />
      <Button
        variant="secondary"
        icon="document-text-outline"
        label={t("guide.note.add")}
        onPress={() => onAdd("note")}
      />
    </StateView>
  );
}

function ClosedGuide() {
  const { t } = useTranslation();
  return (
    <StateView
      icon="lock-closed"
      tone="neutral"
      title={t("guide.closedTitle")}
      message={t("errors.guide_closed")}
    />
  );
}

function GuideSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock height={132} radius={radii.lg} />
      <SkeletonBlock width="40%" height={20} />
      <SkeletonBlock height={150} radius={radii.lg} />
      <SkeletonBlock width="30%" height={20} />
      <SkeletonBlock height={150} radius={radii.lg} />
    </Skeleton>
  );
}
