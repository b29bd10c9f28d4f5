import type { ReactElement } from 'react';
import { View } from 'react-native';
import { router } from 'expo-router';
import X from 'lucide-react-native/icons/x';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { useAppDispatch, useAppSelector } from '@/hooks/storeHooks';
import { selectIsExportOverdue } from '@/store/selectors';
import { backupChanged } from '@/store/slices/backupSlice';
import { timestamp } from '@/utils/text/dates';

/** One quiet line, once changes have gone a month without an export. */
export function ExportReminder(): ReactElement | null {
  const dispatch = useAppDispatch();
  if (!useAppSelector(selectIsExportOverdue)) return null;
  return (
    <View className="flex-row items-center">
      <AppText size="meta" tone="quiet" className="flex-1">
        No export recorded for a month
      </AppText>
      <Button kind="inkLink" label="Back up" onPress={() => router.navigate('/settings')} />
      <IconButton
        icon={X}
        size={16}
        tone="quiet"
        label="Dismiss the export reminder"
        onPress={() => dispatch(backupChanged({ reminderDismissedAt: timestamp() }))}
      />
    </View>
  );
}
