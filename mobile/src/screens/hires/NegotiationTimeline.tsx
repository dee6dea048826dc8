import { Fragment, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useGetNegotiationQuery } from "../../api/hires";
import type { IconName } from "../../components/Icon";
import { IconTile } from "../../components/IconTile";
import { SectionHeading } from "../../components/List";
import { SkeletonBlock } from "../../components/Skeleton";
import { Column, Row } from "../../components/Stack";
import { Text } from "../../components/Text";
import type { Hire } from "../../domain/hires";
import { mergeOffers } from "../../domain/offers";
import { formatDateTime } from "../../i18n/dates";
import { radii, spacing } from "../../theme/spacing";
import { type Tone, useTheme } from "../../theme/useTheme";
import { InlineQueryView } from "../common/QueryView";
import { getOfferTitle } from "../offers/offerLabels";
import { NotesChangeNotice } from "../offers/OfferNotices";
import { OfferNotes, OfferSummary } from "../offers/OfferSummary";

/** Each version of the offers that led to the hire and to its new terms, oldest first. */
export function NegotiationTimeline({ hire }: { hire: Hire }) {
  const { t } = useTranslation();
  const query = useGetNegotiationQuery(hire.id);
  return (
    <Column gap="sm">
      <SectionHeading>{t("hires.negotiation")}</SectionHeading>
      <InlineQueryView query={query} skeleton={<SkeletonBlock height={160} radius={radii.lg} />}>
        {(page) => (
          <Column>
            {mergeOffers(page.items).map((offer, index, offers) => (
              <Fragment key={offer.id}>
                <TimelineEntry
                  icon="document-text"
                  tone="primary"
                  title={getOfferTitle(t, offer, hire.otherUser)}
                  caption={formatDateTime(t, offer.createdAt)}
                >
                  <OfferSummary offer={offer} salaryVariant="bodyStrong" />
                  <OfferNotes offer={offer} />
                  <NotesChangeNotice offer={offer} />
                </TimelineEntry>
                {offer.status === "accepted" && (
                  <TimelineEntry
                    icon="checkmark"
                    tone="success"
                    title={t("offers.status.accepted")}
                    caption={offer.isTermsChange ? undefined : formatDateTime(t, hire.startedAt)}
                    isLast={index === offers.length - 1}
                  />
                )}
              </Fragment>
            ))}
          </Column>
        )}
      </InlineQueryView>
    </Column>
  );
}

interface EntryProps {
  icon: IconName;
  tone: Tone;
  title: string;
  caption?: string;
  isLast?: boolean;
  children?: ReactNode;
}

function TimelineEntry({ icon, tone, title, caption, isLast, children }: EntryProps) {
  const { colors } = useTheme();
  return (
    <Row gap="md" style={styles.entry}>
      <Column style={styles.rail}>
        <IconTile icon={icon} tone={tone} size={32} isRound />
        {!isLast && <View style={[styles.line, { backgroundColor: colors.border }]} />}
      </Column>
      <Column isFlexible style={!isLast && styles.spacedBody}>
        {caption && (
          <Text variant="footnote" color="textFaint">
            {caption}
          </Text>
        )}
        <Text variant="bodyStrong">{title}</Text>
        {children}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  entry: { alignItems: "stretch" },
  rail: { alignItems: "center" },
  line: { flex: 1, width: 2, marginVertical: spacing.xs },
  spacedBody: { paddingBottom: spacing.lg },
});
