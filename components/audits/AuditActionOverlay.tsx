import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { CopyIcon, Trash2Icon } from '@/components/ui/icons';
import { LinkRow } from '@/components/ui/LinkRow';
import { Overlay } from '@/components/ui/Overlay';
import { RowCard } from '@/components/ui/RowCard';
import { Sheet } from '@/components/ui/Sheet';
import { useDeleteAudit } from '@/hooks/useAuditActions';

export interface AuditPrompt {
  step: 'menu' | 'confirmDelete';
  auditId: string;
  jobName: string;
}

interface AuditActionOverlayProps {
  prompt: AuditPrompt;
  onChange: (prompt: AuditPrompt | null) => void;
  onDuplicate: (auditId: string) => void;
}

export function AuditActionOverlay({ prompt, onChange, onDuplicate }: AuditActionOverlayProps) {
  const close = () => onChange(null);
  const deletion = useDeleteAudit(close);

  return (
    <Overlay onClose={close}>
      {prompt.step === 'menu' ? (
        <Sheet title={prompt.jobName} onClose={close}>
          <RowCard>
            <LinkRow
              kind="action"
              icon={CopyIcon}
              title="Duplicate"
              detail="Copy this audit as its next revision"
              onPress={() => {
                close();
                onDuplicate(prompt.auditId);
              }}
            />
            <LinkRow
              kind="destructive"
              icon={Trash2Icon}
              title="Delete"
              onPress={() => onChange({ ...prompt, step: 'confirmDelete' })}
            />
          </RowCard>
        </Sheet>
      ) : (
        <ConfirmDialog
          title="Delete this audit?"
          message={`“${prompt.jobName}” and its notes will be removed from this device. Its revisions and your original PDF are not affected.`}
          confirmLabel="Delete"
          isBusy={deletion.isPending}
          onConfirm={() => deletion.run(prompt.auditId)}
          onCancel={close}
        />
      )}
    </Overlay>
  );
}
