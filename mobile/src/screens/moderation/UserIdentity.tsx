import { useTranslation } from "react-i18next";

import type { Schemas } from "../../api/types";
import { Avatar } from "../../components/Avatar";
import { Badge } from "../../components/Badge";
import { EmailAddress } from "../../components/EmailAddress";
import { Icon } from "../../components/Icon";
import { Column, Row } from "../../components/Stack";
import { Text } from "../../components/Text";
import { getUserName } from "../../i18n/labels";

interface Props {
  account: Schemas["UserSearchResult"];
  isLarge?: boolean;
  hasChevron?: boolean;
}

/** A user's picture, name, role, status and address, for admins. */
export function UserIdentity({ account: { user, status, email }, isLarge, hasChevron }: Props) {
  const { t } = useTranslation();
  return (
    <Row gap="md">
      <Avatar user={user} size={isLarge ? 56 : 44} />
      <Column isFlexible>
        <Row isWrapping style={{ rowGap: 0 }}>
          <Text variant={isLarge ? "h3" : "bodyStrong"}>{getUserName(t, user)}</Text>
          <Text variant="caption" color="textMuted">
            {t(`roles.${user.role}`)}
          </Text>
          {status === "suspended" && (
            <Badge tone="danger" icon="pause-circle" label={t("moderation.suspended")} />
          )}
        </Row>
        {email && <EmailAddress email={email} />}
      </Column>
      {hasChevron && <Icon name="chevron-forward" size={18} color="textMuted" />}
    </Row>
  );
}
