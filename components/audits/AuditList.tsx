import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SearchXIcon } from '@/components/ui/icons';
import { MessageState } from '@/components/ui/MessageState';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { LAYOUT } from '@/constants/theme';
import { useDuplicateAudit } from '@/hooks/useAuditActions';
import { useAuditList } from '@/hooks/useAuditQueries';
import { useTabBarLayout } from '@/hooks/useTabBarLayout';
import type { AuditListEntry } from '@/services/storage/auditRepository';

import { AuditActionOverlay, type AuditPrompt } from './AuditActionOverlay';
import { AuditRow } from './AuditRow';
import { InvalidAuditRow } from './InvalidAuditRow';

interface AuditListProps {
  search: string;
  onOpen: (auditId: string) => void;
}

export function AuditList({ search, onOpen }: AuditListProps) {
  const { contentInset } = useTabBarLayout();
  const { rows, query, loadMore } = useAuditList(search);
  const [prompt, setPrompt] = useState<AuditPrompt | null>(null);
  const listRef = useRef<FlashListRef<AuditListEntry>>(null);
  const duplication = useDuplicateAudit(() => listRef.current?.scrollToOffset({ offset: 0 }));

  if (rows === undefined || query.isError) return <QueryFallback query={query} />;

  function renderEntry(entry: AuditListEntry) {
    const auditId = entry.id;
    const jobName = entry.kind === 'valid' ? entry.audit.jobName : (entry.jobName ?? 'Unnamed job');
    const confirmDelete = () => setPrompt({ step: 'confirmDelete', auditId, jobName });
    if (entry.kind === 'invalid')
      return <InvalidAuditRow jobName={jobName} onDelete={confirmDelete} />;
    return (
      <AuditRow
        // The key resets the swipe state when the list recycles this cell for another audit.
        key={auditId}
        audit={entry.audit}
        onOpen={() => onOpen(auditId)}
        onShowMenu={() => setPrompt({ step: 'menu', auditId, jobName })}
        onDuplicate={() => duplication.run(auditId)}
        onDelete={confirmDelete}
      />
    );
  }

  return (
    <>
      <FlashList
        ref={listRef}
        data={rows}
        keyExtractor={(entry) => entry.id}
        getItemType={(entry) => entry.kind}
        renderItem={({ item }) => <View style={styles.row}>{renderEntry(item)}</View>}
        onEndReached={loadMore}
        // A new audit is inserted first, and must not end up above the visible rows.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{
          paddingTop: LAYOUT.contentPaddingTop,
          paddingBottom: contentInset,
        }}
        ListEmptyComponent={
          search === '' ? null : (
            <MessageState
              icon={SearchXIcon}
              title="No matching jobs"
              message={`No job name contains “${search}”. Check the spelling, or try a shorter search.`}
            />
          )
        }
      />
      {prompt && (
        <AuditActionOverlay prompt={prompt} onChange={setPrompt} onDuplicate={duplication.run} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: LAYOUT.gutter, paddingBottom: LAYOUT.gutter },
});
