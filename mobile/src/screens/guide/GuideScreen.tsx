import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useGetGuideQuery } from "../../api/guides";
import { useGetHiresQuery } from "../../api/hires";
import { Header } from "../../components/Header";
import { IconButton } from "../../components/IconButton";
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
import { isPermanentError, QueryView } from "../common/QueryView";
import { useReadScreenNotifications } from "../notifications/useReadScreenNotifications";
import { DeleteEntrySheet } from "./DeleteEntrySheet";
import { ENTRY_FORMS } from "./EntryForms";
import { EntryKindSheet } from "./EntryKindSheet";
import { GuideSections } from "./GuideSections";

export function GuideScreen({ route }: ScreenProps<"Guide">) {
  const { role } = useMe();
  const hiresQuery = useGetHiresQuery();
  const hire = hiresQuery.currentData?.items.find(({ id }) => id === route.params.hireId);
  useReadScreenNotifications("Guide", route.params.hireId);

  if (hire && !isGuideClosed(hire, role) && !isPermanentError(hiresQuery.error)) {
    return <OpenGuide hire={hire} />;
  }
  return (
    <Screen>
      <GuideHeader hire={hire} />
      <QueryView query={hiresQuery} skeleton={<GuideSkeleton />}>
        {() => (!hire && hiresQuery.isFetching ? <GuideSkeleton /> : <ClosedGuide />)}
      </QueryView>
    </Screen>
  );
}

function GuideHeader({ hire, onAdd }: { hire: Hire | undefined; onAdd?: () => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <Header
        title={t("guide.title")}
        subtitle={hire && t("guide.sharedWith", { name: getUserName(t, hire.otherUser) })}
        onBack={navigation.goBack}
      >
        {onAdd && (
          <IconButton variant="primary" icon="add" label={t("guide.add")} onPress={onAdd} />
        )}
      </Header>
      <OfflineNotice />
    </>
  );
}

function OpenGuide({ hire }: { hire: Hire }) {
  const { role } = useMe();
  const query = useGetGuideQuery(hire.id);
  const [form, setForm] = useState<{ kind: GuideEntryKind; entry?: GuideEntry } | null>(null);
  const [isChoosingKind, setIsChoosingKind] = useState(false);
  const [entryToDelete, setEntryToDelete] = useState<GuideEntry | null>(null);
  const isEditable = isGuideEditable(hire, role);
  const isDeletable = role === "family" && !isEditable && !isGuideFrozen(hire);
  const canAdd = isEditable && Boolean(query.currentData) && !isPermanentError(query.error);
  const EntryForm = form && ENTRY_FORMS[form.kind];

  function openNewEntry(kind: GuideEntryKind) {
    setIsChoosingKind(false);
    setForm({ kind });
  }

  function renderEntries({ entries, isPartial = false }: Guide) {
    if (entries.length === 0 && !isPartial) {
      return <EmptyGuide onAddChild={isEditable ? () => openNewEntry("child") : undefined} />;
    }
    return (
      <ScrollBody onRefresh={query.refetch}>
        <RestrictionNotice hire={hire} isPartial={isPartial} />
        <GuideSections
          entries={entries}
          onEdit={isEditable ? (entry) => setForm({ kind: entry.kind, entry }) : undefined}
          onDelete={isDeletable ? setEntryToDelete : undefined}
        />
      </ScrollBody>
    );
  }

  return (
    <Screen>
      <GuideHeader hire={hire} onAdd={canAdd ? () => setIsChoosingKind(true) : undefined} />
      <QueryView query={query} skeleton={<GuideSkeleton />}>
        {(guide) => (guide ? renderEntries(guide) : <ClosedGuide />)}
      </QueryView>
      {isChoosingKind && (
        <EntryKindSheet onSelect={openNewEntry} onClose={() => setIsChoosingKind(false)} />
      )}
      {EntryForm && <EntryForm hireId={hire.id} entry={form.entry} onClose={() => setForm(null)} />}
      {entryToDelete && (
        <DeleteEntrySheet
          hireId={hire.id}
          entry={entryToDelete}
          onClose={() => setEntryToDelete(null)}
        />
      )}
    </Screen>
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

function EmptyGuide({ onAddChild }: { onAddChild?: () => void }) {
  const { t } = useTranslation();
  const isHelper = useMe().role === "helper";
  if (!onAddChild) {
    const message = isHelper ? t("guide.empty.helperMessage") : undefined;
    return <StateView icon="book" title={t("guide.empty.title")} message={message} />;
  }
  return (
    <StateView
      icon="book"
      title={t("guide.empty.familyTitle")}
      message={t("guide.empty.familyMessage")}
      action={{ label: t("guide.child.add"), icon: "happy-outline", onPress: onAddChild }}
    />
  );
}

function ClosedGuide() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <StateView
      icon="lock-closed"
      tone="neutral"
      title={t("guide.closedTitle")}
      message={t("errors.guide_closed")}
      action={{ label: t("states.goBack"), icon: "arrow-back", onPress: navigation.goBack }}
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
