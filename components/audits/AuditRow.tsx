import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';

import { AppText } from '@/components/ui/AppText';
import { CopyIcon, Trash2Icon } from '@/components/ui/icons';
import { PressableScale } from '@/components/ui/PressableScale';
import { describeContents, describeResult } from '@/constants/resultText';
import { LAYOUT } from '@/constants/theme';
import type { Audit } from '@/domain/audit';
import { useTheme } from '@/hooks/useTheme';
import { formatModifiedDate } from '@/utils/formatDate';

import { AuditCard } from './AuditCard';

interface AuditRowProps {
  audit: Audit;
  onOpen: () => void;
  onShowMenu: () => void;
  onDuplicate: () => void;
  onDelete: () => void;
}

/** An audit whose actions are reachable by swipe, by long press and from a screen reader. */
export function AuditRow({ audit, onOpen, onShowMenu, onDuplicate, onDelete }: AuditRowProps) {
  const { colors } = useTheme();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const swipeStateRef = useRef<'closed' | 'open' | 'closing'>('closed');
  const actions = [
    { name: 'Duplicate', icon: CopyIcon, color: colors.accent, run: onDuplicate },
    { name: 'Delete', icon: Trash2Icon, color: colors.destructive, run: onDelete },
  ];
  const label = [
    audit.jobName,
    describeResult(audit),
    audit.sourceFileName,
    describeContents(audit.pageCount, audit.placementCount),
    formatModifiedDate(audit.updatedAt),
  ].join(', ');

  /** A touch that reveals or hides the actions is not a press on the row. */
  function runUnlessSwiped(action: () => void): void {
    if (swipeStateRef.current === 'closed') action();
  }

  /** The buttons stay visible while the row closes, where a double tap would hit them again. */
  function runSwipeAction(action: () => void): void {
    if (swipeStateRef.current === 'closing') return;
    swipeStateRef.current = 'closing';
    swipeableRef.current?.close();
    action();
  }

  const renderActions = () => (
    <View aria-hidden style={styles.actions}>
      {actions.map(({ name, icon: ActionIcon, color, run }) => (
        <PressableScale
          key={name}
          label={`${name} ${audit.jobName}`}
          onPress={() => runSwipeAction(run)}
          style={[styles.action, { backgroundColor: color }]}
        >
          <ActionIcon size={22} color={colors.onAccent} />
          <AppText variant="small" tone="onAccent" maxFontSizeMultiplier={1.2}>
            {name}
          </AppText>
        </PressableScale>
      ))}
    </View>
  );

  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      overshootRight={false}
      renderRightActions={renderActions}
      onSwipeableOpenStartDrag={() => (swipeStateRef.current = 'open')}
      onSwipeableClose={() => (swipeStateRef.current = 'closed')}
    >
      <PressableScale
        isRow
        label={label}
        onPress={() => runUnlessSwiped(onOpen)}
        onLongPress={() => runUnlessSwiped(onShowMenu)}
        accessibilityActions={actions.map(({ name }) => ({ name, label: name }))}
        onAccessibilityAction={({ nativeEvent }) =>
          actions.find(({ name }) => name === nativeEvent.actionName)?.run()
        }
      >
        <AuditCard audit={audit} />
      </PressableScale>
    </ReanimatedSwipeable>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: 6, paddingLeft: 6 },
  action: {
    width: 78,
    borderRadius: LAYOUT.cardRadius,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
});
