import { useKeepAwake } from 'expo-keep-awake';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { PageDiagram } from '@/components/page/PageDiagram';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { FileTextIcon } from '@/components/ui/icons';
import { IconTile } from '@/components/ui/IconTile';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Screen } from '@/components/ui/Screen';
import { ScreenContent } from '@/components/ui/ScreenContent';
import { ScreenFooter } from '@/components/ui/ScreenFooter';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { ExternalFile } from '@/services/platform';
import { useImportProgressStore } from '@/stores/importProgressStore';

import { describeImportProgress } from './describeImportProgress';

interface AnalysisProgressProps {
  file: ExternalFile;
  onCancel: () => void;
}

export function AnalysisProgress({ file, onCancel }: AnalysisProgressProps) {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const diagramSize = Math.min(220, useWindowDimensions().height / 4);
  const progress = useImportProgressStore((state) => state.progress);
  const display = describeImportProgress(file, progress);
  const lastPage = progress.stage === 'measuring' ? progress.read?.lastPage : null;
  useAnnouncement(display.announcement);

  return (
    <Screen title="Measuring images" subtitle={display.fileLabel}>
      <ScreenContent bottomInset={0} contentContainerStyle={styles.content}>
        <View style={[styles.diagram, { height: diagramSize }]}>
          {lastPage ? (
            <PageDiagram
              page={lastPage.geometry}
              placements={lastPage.placements}
              maxWidth={diagramSize}
              maxHeight={diagramSize}
            />
          ) : (
            <IconTile icon={FileTextIcon} size={96} />
          )}
        </View>
        <AppText variant="title" style={styles.text}>
          {display.headline}
        </AppText>
        <ProgressBar label="Pages measured" fraction={display.fraction} />
        <AppText tone="textSecondary" style={styles.text}>
          {display.detail}
        </AppText>
        {display.warning && <Callout severity="warning" message={display.warning} />}
      </ScreenContent>
      <ScreenFooter>
        <Button label="Cancel" variant="secondary" onPress={onCancel} />
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center', paddingHorizontal: 24, gap: 14 },
  diagram: { alignItems: 'center', justifyContent: 'center', marginBottom: 8 },
  text: { textAlign: 'center', fontVariant: ['tabular-nums'] },
});
