import { t } from '@/i18n';
import { recordError } from '@/services/crash';
import { shareFile } from '@/services/files';

import { useClock } from './clock';
import { exportRecords } from './records';
import { showToast } from './toast';

export async function exportMyData(): Promise<void> {
  try {
    const records = await exportRecords();
    await shareFile({
      name: `running-lifting-training-${useClock.getState().today}.json`,
      mimeType: 'application/json',
      text: JSON.stringify({ format: 1, exportedAt: new Date(), records }, null, 1),
    });
  } catch (error) {
    recordError(error);
    showToast({ message: t('settings.exportFailed'), failure: true });
  }
}
