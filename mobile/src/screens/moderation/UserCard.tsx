import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { Schemas, UserSummary } from "../../api/types";
import { Avatar } from "../../components/Avatar";
import { Badge } from "../../components/Badge";
import { Card } from "../../components/Card";
import { Icon } from "../../components/Icon";
import { Column, Row } from "../../components/Stack";
import { Text } from "../../components/Text";
import { getUserName } from "../../i18n/labels";

interface Props {
  user: UserSummary;
  status: Schemas["UserSearchResult"]["status"];
  description: string | null;
  isUrgent?: boolean;
  onPress?: () => void;
  children?: ReactNode;
}

/** A user's name, role and suspension status, for admins. */
export function UserCard({ user, status, description, isUrgent, onPress, children }: Props) {
  const { t } = useTranslation();
  return (
    <Card onPress={onPress} isHighlighted={isUrgent}>
      <Row gap="md">
        <Avatar user={user} />
        <Column gap="xs" isFlexible>
          <Row gap="sm" isWrapping>
            <Text variant="h3">{getUserName(t, user)}</Text>
            <Badge tone="neutral" label={t(`roles.${user.role}`)} />
            {status === "suspended" && (
              <Badge tone="danger" icon="pause-circle" label={t("moderation.suspended")} />
            )}
            {isUrgent && status !== "suspended" && (
              <Badge tone="danger" icon="alert-circle" label={t("moderation.urgent")} />
            )}
          </Row>
          {description !== null && (
            <Text variant="caption" color="textMuted">
              {description}
            </Text>
          )}
        </Column>
        {onPress && <Icon name="chevron-forward" size={18} color="textMuted" />}
      </Row>
      {children}
    </Card>
  );
}
