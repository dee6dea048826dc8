import { useTranslation } from "react-i18next";

import { Icon } from "../../components/Icon";
import { ListGroup, ListRow } from "../../components/List";
import { useOpenLegalPage } from "./useOpenLegalPage";

const PAGE_ICONS = {
  terms: "document-text-outline",
  privacy: "lock-closed-outline",
  contact: "mail-outline",
} as const;

interface Props {
  title?: string;
  pageNames: (keyof typeof PAGE_ICONS)[];
}

export function LegalLinks({ title, pageNames }: Props) {
  const { t } = useTranslation();
  const openLegalPage = useOpenLegalPage();
  return (
    <ListGroup title={title}>
      {pageNames.map((pageName) => (
        <ListRow
          key={pageName}
          icon={PAGE_ICONS[pageName]}
          label={t(`legal.${pageName}`)}
          trailing={<Icon name="open-outline" size={18} color="textMuted" />}
          hasChevron={false}
          onPress={() => openLegalPage(pageName)}
        />
      ))}
    </ListGroup>
  );
}
