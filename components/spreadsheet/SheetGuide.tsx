import { memo } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Eye from 'lucide-react-native/icons/eye';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Undo2 from 'lucide-react-native/icons/undo-2';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconWell } from '@/components/ui/IconWell';
import { SHEET_LIMITS } from '@/utils/spreadsheet/sheetFile';

const STEPS = [
  {
    icon: FileSpreadsheet,
    title: 'Save your sheet as “CSV UTF-8”',
    text: 'One specimen to a row, under your own headers, in any order. A TSV file works too.',
  },
  {
    icon: Eye,
    title: 'Check the preview',
    text: 'You see where each column goes, and can change it. What fits no field is kept in the notes.',
  },
  {
    icon: Undo2,
    title: 'Import, and undo if you like',
    text: 'Your catalog numbers stay, and importing the same file again doubles nothing.',
  },
];

export const SheetGuide = memo(function SheetGuide(): ReactElement {
  return (
    <>
      <Card>
        {STEPS.map(({ icon, title, text }) => (
          <View key={title} className="flex-row gap-3 py-1">
            <IconWell icon={icon} />
            <View className="flex-1 gap-0.5">
              <AppText weight="strong">{title}</AppText>
              <AppText tone="quiet">{text}</AppText>
            </View>
          </View>
        ))}
      </Card>
      <AppText size="meta" tone="quiet" className="text-center">
        {`Up to ${SHEET_LIMITS.rows.toLocaleString('en')} rows and ${SHEET_LIMITS.megabytes} MB. The file stays on this device.`}
      </AppText>
    </>
  );
});
