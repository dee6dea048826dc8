import { useState } from "react";
import { useTranslation } from "react-i18next";

import type { Schemas } from "../../api/types";
import { ConfirmActionSheet } from "../../components/ConfirmActionSheet";
import { Header } from "../../components/Header";
import { PortraitFan } from "../../components/PortraitFan";
import { Screen } from "../../components/Screen";
import { Skeleton } from "../../components/Skeleton";
import { Row } from "../../components/Stack";
import { StateView } from "../../components/StateView";
import type { ScreenProps } from "../../navigation/types";
import { queueSwipe } from "../../offline/queueSwipe";
import { useAppDispatch, useMe } from "../../store/hooks";
import { useOpenChat } from "../chats/useOpenChat";
import { FreeViewsBadge } from "../discover/FreeViewsBadge";
import { OfflineNotice } from "../common/OfflineNotice";
import { PagedList } from "../common/PagedList";
import { useRefetchOnFocus } from "../common/useRefetchOnFocus";
import { NoteSheet } from "./NoteSheet";
import { ShortlistCard, ShortlistCardSkeleton } from "./ShortlistCard";
import { useShortlist } from "./useShortlist";

const SKELETON_ROW_OPACITIES = [1, 0.7, 0.4];

export function ShortlistScreen({ navigation }: ScreenProps<"Shortlist">) {
  const { t } = useTranslation();
  const openChat = useOpenChat();
  const isSubscriber = useMe().family?.entitlement === "subscriber";
  const dispatch = useAppDispatch();
  const query = useShortlist();
  // A stage changes with events in the other tabs.
  useRefetchOnFocus(query);
  const [helperToNote, setHelperToNote] = useState<Schemas["ShortlistItem"] | null>(null);
  const [helperToRemove, setHelperToRemove] = useState<Schemas["HelperCard"] | null>(null);
  const count = query.currentData?.pages[0]?.totalCount;

  function removeHelper({ id: helperId, displayName: helperName }: Schemas["HelperCard"]) {
    // Undo would leave her undecided instead of restoring the like.
    dispatch(queueSwipe({ helperId, helperName, decision: "pass" }, { isUndoable: false }));
  }

  function renderCard(helper: Schemas["ShortlistItem"]) {
    const target = { helperId: helper.id, helperName: helper.displayName };
    return (
      <ShortlistCard
        helper={helper}
        onOpen={() => navigation.navigate("ProfileDetail", target)}
        onEditNote={() => setHelperToNote(helper)}
        onMessage={() => openChat(target)}
        onRemove={() => setHelperToRemove(helper)}
      />
    );
  }

  const viewsLeft = (
    <Row>
      <FreeViewsBadge />
    </Row>
  );
  return (
    <Screen>
      <Header
        title={t("tabs.Shortlist")}
        subtitle={count ? t("shortlist.count", { count }) : undefined}
      />
      <OfflineNotice />
      <PagedList
        query={query}
        columnCount={2}
        getKey={({ id }) => id}
        renderItem={renderCard}
        header={isSubscriber ? undefined : viewsLeft}
        skeleton={<ShortlistSkeleton />}
        empty={
          <StateView
            artwork={<PortraitFan set="welcome" />}
            title={t("shortlist.emptyTitle")}
            message={t("shortlist.emptyMessage")}
            action={{
              label: t("shortlist.discover"),
              icon: "compass",
              onPress: () => navigation.navigate("Tabs", { screen: "DiscoverTab" }),
            }}
          />
        }
      />
      {helperToNote && <NoteSheet helper={helperToNote} onClose={() => setHelperToNote(null)} />}
      {helperToRemove && (
        <ConfirmActionSheet
          isVisible
          isDestructive
          title={t("shortlist.removeHelper", { name: helperToRemove.displayName })}
          message={t("shortlist.removeMessage")}
          confirmLabel={t("shortlist.remove")}
          onConfirm={() => removeHelper(helperToRemove)}
          onClose={() => setHelperToRemove(null)}
        />
      )}
    </Screen>
  );
}

function ShortlistSkeleton() {
  return (
    <Skeleton>
      {SKELETON_ROW_OPACITIES.map((opacity) => (
        <Row key={opacity} gap="md" style={{ opacity }}>
          <ShortlistCardSkeleton />
          <ShortlistCardSkeleton />
        </Row>
      ))}
    </Skeleton>
  );
}
