import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useProfileSelection } from "../../contexts/profile";
import { pushRoute } from "../../hooks/navigation";
import { Avatar } from "../ui/Avatar";
import { Icon } from "../ui/Icon";
import { Row } from "../ui/Row";
import { RowGroup } from "../ui/RowGroup";
import { ScreenSection } from "../ui/Section";

export function ProfileSettings(): ReactNode {
  const { t } = useTranslation();
  const { profiles, activeProfile } = useProfileSelection();
  return (
    <ScreenSection title={t("profiles.title")}>
      <RowGroup>
        {profiles.map(({ id, name, level }) => (
          <Row
            key={id}
            title={name}
            subtitle={[t(`levels.names.${level}`), id === activeProfile?.id && t("profiles.active")]
              .filter(Boolean)
              .join(" · ")}
            leading={<Avatar name={name} />}
            onPress={() => pushRoute({ pathname: "/settings/profile", params: { profileId: id } })}
          />
        ))}
        <Row
          title={t("profiles.add")}
          leading={<Icon name="add" color="accent" size={32} />}
          onPress={() => pushRoute("/new-profile")}
        />
      </RowGroup>
    </ScreenSection>
  );
}
