import {
  CornerDownRightIcon,
  CornerLeftUpIcon,
  GitCompareArrowsIcon,
  NotebookPenIcon,
} from '@/components/ui/icons';
import { LinkRow } from '@/components/ui/LinkRow';
import { RowCard } from '@/components/ui/RowCard';
import { describeResult } from '@/constants/resultText';
import type { Audit } from '@/domain/audit';
import { useAudit, useRevisions } from '@/hooks/useAuditQueries';

interface RelatedLinksProps {
  audit: Audit;
  onOpenNotes: () => void;
  onOpenAudit: (auditId: string) => void;
  onOpenComparison: (parentAuditId: string) => void;
}

/** The notes excerpt, and the audit's parent and revisions. */
export function RelatedLinks(props: RelatedLinksProps) {
  const { audit, onOpenNotes, onOpenAudit, onOpenComparison } = props;
  const { data: parent } = useAudit(audit.parentAuditId);
  const { data: revisions = [] } = useRevisions(audit.id);
  const notesExcerpt = audit.notes.trim().replace(/\s+/g, ' ').slice(0, 240);
  if (!notesExcerpt && !parent && revisions.length === 0) return null;

  return (
    <RowCard>
      {notesExcerpt !== '' && (
        <LinkRow
          icon={NotebookPenIcon}
          title="Job notes"
          detail={notesExcerpt}
          onPress={onOpenNotes}
        />
      )}
      {parent && (
        <LinkRow
          icon={GitCompareArrowsIcon}
          title={`What changed since rev ${parent.revision}`}
          onPress={() => onOpenComparison(parent.id)}
        />
      )}
      {parent && (
        <LinkRow
          icon={CornerLeftUpIcon}
          title={parent.jobName}
          detail={`Earlier revision · ${describeResult(parent)}`}
          onPress={() => onOpenAudit(parent.id)}
        />
      )}
      {revisions.map((revision) => (
        <LinkRow
          key={revision.id}
          icon={CornerDownRightIcon}
          title={revision.jobName}
          detail={`Later revision · ${describeResult(revision)}`}
          onPress={() => onOpenAudit(revision.id)}
        />
      ))}
    </RowCard>
  );
}
