import { useState } from 'react';

import { AppText } from '@/components/ui/AppText';
import { CardList } from '@/components/ui/CardList';
import { FileTextIcon } from '@/components/ui/icons';
import { LinkRow } from '@/components/ui/LinkRow';
import { Overlay } from '@/components/ui/Overlay';
import { Screen } from '@/components/ui/Screen';
import { Sheet } from '@/components/ui/Sheet';
import type { SettingsScreenProps } from '@/navigation/routes';
import { type LicenseNotice, loadLicenseNotices } from '@/services/licenses';

/** License files are wrapped at 80 columns, which is ragged on a phone. */
function unwrapParagraphs(text: string): string {
  return text
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.trim().replace(/\s+/g, ' '))
    .join('\n\n');
}

export function LicensesScreen({ navigation }: SettingsScreenProps<'Licenses'>) {
  const [notices] = useState(loadLicenseNotices);
  const [openNotice, setOpenNotice] = useState<LicenseNotice | null>(null);
  const closeNotice = () => setOpenNotice(null);

  return (
    <Screen
      title="Open-source licenses"
      subtitle="The software that Dotgate is built on"
      onBack={() => navigation.goBack()}
    >
      <CardList
        rows={notices}
        keyExtractor={({ name, version }) => `${name}@${version}`}
        renderRow={(notice) => (
          <LinkRow
            icon={FileTextIcon}
            title={notice.name}
            detail={`${notice.version} · ${notice.license}`}
            onPress={() => setOpenNotice(notice)}
          />
        )}
      />
      {openNotice && (
        <Overlay onClose={closeNotice}>
          <Sheet title={openNotice.name} onClose={closeNotice}>
            <AppText variant="caption" selectable>
              {unwrapParagraphs(openNotice.text)}
            </AppText>
          </Sheet>
        </Overlay>
      )}
    </Screen>
  );
}
