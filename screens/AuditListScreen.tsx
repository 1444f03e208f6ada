import { useState } from 'react';

import { AuditList } from '@/components/audits/AuditList';
import { EmptyAuditList } from '@/components/audits/EmptyAuditList';
import { SearchField } from '@/components/audits/SearchField';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Screen } from '@/components/ui/Screen';
import { useAuditTotals } from '@/hooks/useAuditQueries';
import { usePdfPicker } from '@/hooks/usePdfPicker';
import type { AuditsScreenProps } from '@/navigation/routes';
import type { AuditTotals } from '@/services/storage/auditRepository';
import { formatCount, formatNumber } from '@/utils/formatNumbers';

function describeTotals({ auditCount, blockedCount }: AuditTotals): string {
  const blocked = blockedCount > 0 ? `${formatNumber(blockedCount)} blocked` : 'none blocked';
  return `${formatCount(auditCount, 'audit')} · ${blocked}`;
}

export function AuditListScreen({ navigation }: AuditsScreenProps<'AuditList'>) {
  const totals = useAuditTotals();
  const [search, setSearch] = useState('');
  const pickPdf = usePdfPicker((file) => navigation.navigate('Analysis', { file }));

  if (totals.data === undefined || totals.data.auditCount === 0) {
    // A search that outlived the last audit would hide the next one.
    if (search !== '') setSearch('');
    return (
      <Screen isTabRoot title="Dotgate" subtitle="Image resolution, checked before print">
        {totals.data ? <EmptyAuditList onImport={pickPdf} /> : <QueryFallback query={totals} />}
      </Screen>
    );
  }

  return (
    <Screen
      isTabRoot
      title="Dotgate"
      subtitle={describeTotals(totals.data)}
      headerAccessory={<SearchField text={search} onChange={setSearch} />}
    >
      <AuditList
        search={search.trim()}
        onOpen={(auditId) => navigation.navigate('ProofBoard', { auditId })}
      />
    </Screen>
  );
}
