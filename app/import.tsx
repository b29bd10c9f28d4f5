import type { ReactElement } from 'react';
import { useNavigation } from 'expo-router';

import { ImportButton } from '@/components/spreadsheet/ImportButton';
import { SheetGuide } from '@/components/spreadsheet/SheetGuide';
import { SheetPreview } from '@/components/spreadsheet/SheetPreview';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { ScrollPage } from '@/components/ui/ScrollPage';
import { goBack } from '@/hooks/navigation';
import { useNameIndex } from '@/hooks/useNameIndex';
import { useSheetImport } from '@/hooks/useSheetImport';

export default function ImportRoute(): ReactElement {
  useNameIndex();
  const navigation = useNavigation();
  const flow = useSheetImport(() => navigation.isFocused() && goBack());
  const { sheet, message } = flow;
  return (
    <ScrollPage
      title="Import"
      subtitle={sheet?.fileName ?? 'Bring in the collection that you keep in a spreadsheet.'}
      aside={
        sheet && <Button kind="link" label="Another file" onPress={flow.pick} className="-mr-2" />
      }
      onBack={goBack}
      footer={<ImportButton flow={flow} />}
    >
      {message && <Notice {...message} />}
      {sheet ? <SheetPreview sheet={sheet} flow={flow} /> : <SheetGuide />}
    </ScrollPage>
  );
}
