import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { QueryFallback } from '@/components/ui/QueryFallback';
import { Screen } from '@/components/ui/Screen';
import type { Audit } from '@/domain/audit';
import { useAudit } from '@/hooks/useAuditQueries';
import { isPermanentStorageError } from '@/services/errorMessages';

interface AuditLoaderProps {
  auditId: string;
  /** The header title while the audit is loading or unavailable. */
  title: string;
  children: (audit: Audit) => ReactNode;
}

/** Renders a screen that needs an audit, or that screen's loading or error state. */
export function AuditLoader({ auditId, title, children }: AuditLoaderProps) {
  const navigation = useNavigation();
  const query = useAudit(auditId);
  if (query.data && !isPermanentStorageError(query.error)) return children(query.data);

  const goBack = () => navigation.goBack();
  return (
    <Screen title={title} onBack={goBack}>
      <QueryFallback query={query} onBack={goBack} />
    </Screen>
  );
}
