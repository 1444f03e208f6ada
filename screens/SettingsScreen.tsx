import { StyleSheet, View } from 'react-native';

import { BandChip } from '@/components/results/BandChip';
import { SettingsSection } from '@/components/settings/SettingsSection';
import { StorageSection } from '@/components/settings/StorageSection';
import { AppText } from '@/components/ui/AppText';
import { ScaleIcon, ShieldCheckIcon } from '@/components/ui/icons';
import { IconTile } from '@/components/ui/IconTile';
import { LinkRow } from '@/components/ui/LinkRow';
import { Screen } from '@/components/ui/Screen';
import { ScreenContent } from '@/components/ui/ScreenContent';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SplitRow } from '@/components/ui/SplitRow';
import { BAND_RANGES } from '@/constants/resultText';
import { MEASURED_BANDS } from '@/domain/bands';
import { useTabBarLayout } from '@/hooks/useTabBarLayout';
import { useUnitsSetting } from '@/hooks/useUnitsSetting';
import type { SettingsScreenProps } from '@/navigation/routes';
import packageManifest from '@/package.json';

const UNIT_OPTIONS = [
  { value: 'in', label: 'in', accessibilityLabel: 'Inches' },
  { value: 'mm', label: 'mm', accessibilityLabel: 'Millimeters' },
] as const;

export function SettingsScreen({ navigation }: SettingsScreenProps<'SettingsHome'>) {
  const { contentInset } = useTabBarLayout();
  const { units, changeUnits } = useUnitsSetting();

  return (
    <Screen isTabRoot title="Settings">
      <ScreenContent bottomInset={contentInset}>
        <SettingsSection heading="Display">
          <View style={styles.row}>
            <SplitRow>
              <AppText variant="strong">Placed size in</AppText>
              <SegmentedControl
                label="Units"
                options={UNIT_OPTIONS}
                selectedValue={units}
                onSelect={changeUnits}
              />
            </SplitRow>
          </View>
        </SettingsSection>

        <SettingsSection heading="Resolution bands">
          {MEASURED_BANDS.map((band) => (
            <View key={band} accessible style={styles.row}>
              <SplitRow>
                <BandChip band={band} />
                <AppText>{BAND_RANGES[band].long}</AppText>
              </SplitRow>
            </View>
          ))}
        </SettingsSection>

        <StorageSection />

        <SettingsSection heading="About">
          <View accessible style={[styles.row, styles.about]}>
            <IconTile icon={ShieldCheckIcon} />
            <View style={styles.aboutText}>
              <AppText variant="strong">Private by design</AppText>
              <AppText variant="caption" tone="textSecondary">
                Everything is processed on this device. No account, no tracking, no upload. Audits
                are not part of device backups.
              </AppText>
            </View>
          </View>
          <LinkRow
            icon={ScaleIcon}
            title="Open-source licenses"
            onPress={() => navigation.navigate('Licenses')}
          />
        </SettingsSection>

        <AppText variant="caption" tone="textSecondary" style={styles.version}>
          Dotgate {packageManifest.version}
        </AppText>
      </ScreenContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 11 },
  about: { flexDirection: 'row', gap: 12 },
  aboutText: { flex: 1 },
  version: { textAlign: 'center' },
});
