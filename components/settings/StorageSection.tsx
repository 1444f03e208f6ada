import { useState } from 'react';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { FactRow } from '@/components/ui/FactRow';
import { Trash2Icon } from '@/components/ui/icons';
import { LinkRow } from '@/components/ui/LinkRow';
import { Overlay } from '@/components/ui/Overlay';
import { useDeleteAllAudits } from '@/hooks/useAuditActions';
import { useAuditTotals, useStorageUsage } from '@/hooks/useAuditQueries';
import { formatCount, formatFileSize } from '@/utils/formatNumbers';

import { SettingsSection } from './SettingsSection';

export function StorageSection() {
  const auditCount = useAuditTotals().data?.auditCount;
  const usage = useStorageUsage();
  const [isConfirming, setIsConfirming] = useState(false);
  const closeDialog = () => setIsConfirming(false);
  const deletion = useDeleteAllAudits(closeDialog);
  const missingUsageText = usage.isError ? 'Size unavailable' : '…';

  return (
    <>
      <SettingsSection heading="Storage">
        <FactRow
          label={auditCount === undefined ? 'Audits' : formatCount(auditCount, 'audit')}
          value={usage.data === undefined ? missingUsageText : formatFileSize(usage.data)}
        />
        <LinkRow
          kind="destructive"
          icon={Trash2Icon}
          title="Delete all audits"
          isDisabled={auditCount === 0}
          onPress={() => setIsConfirming(true)}
        />
      </SettingsSection>
      {isConfirming && (
        <Overlay onClose={closeDialog}>
          <ConfirmDialog
            title="Delete all audits?"
            message="Every audit, its notes and its copy of the PDF will be removed from this device. This cannot be undone. Your original files are not affected."
            confirmLabel="Delete all"
            isBusy={deletion.isPending}
            onConfirm={() => deletion.run()}
            onCancel={closeDialog}
          />
        </Overlay>
      )}
    </>
  );
}
