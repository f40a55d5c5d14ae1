import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useExportBackup, useImportBackup } from "../../hooks/backup";
import { Icon } from "../ui/Icon";
import { Row } from "../ui/Row";
import { RowGroup } from "../ui/RowGroup";
import { ScreenSection } from "../ui/Section";

export function BackupSettings(): ReactNode {
  const { t } = useTranslation();
  const exportBackup = useExportBackup();
  const importBackup = useImportBackup();
  return (
    <ScreenSection title={t("backup.title")}>
      <RowGroup>
        <Row
          title={t("backup.export")}
          subtitle={t("backup.exportNote")}
          leading={<Icon name="export" color="accent" />}
          onPress={exportBackup.mutate}
        />
        <Row
          title={t("backup.import")}
          subtitle={t("backup.importNote")}
          leading={<Icon name="import" color="accent" />}
          onPress={importBackup.mutate}
        />
      </RowGroup>
    </ScreenSection>
  );
}
