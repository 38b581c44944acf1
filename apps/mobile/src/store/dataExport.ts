import { runsCsv, setsCsv } from '@/domain/files/history/csvOut';
import { EXPORT_FORMAT } from '@/domain/files/types';
import { logsOf } from '@/domain/schedule/timeline';
import { t } from '@/i18n';
import { exerciseName } from '@/i18n/phrases/exercises';
import { recordError } from '@/services/crash';
import { shareFile } from '@/services/files';

import { useClock } from './clock';
import { backlogSummary, exportRecords } from './records';
import { showToast } from './toast';

export type ExportKind = 'all' | 'runs' | 'sets';

export async function exportMyData(kind: ExportKind): Promise<void> {
  if (backlogSummary()) return showToast({ message: t('account.backlog.notExported') });
  try {
    const records = await exportRecords();
    const name = `running-lifting-training-${useClock.getState().today}`;
    if (kind === 'all') {
      const text = JSON.stringify(
        { format: EXPORT_FORMAT, exportedAt: new Date(), records },
        null,
        1,
      );
      return await shareFile({ name: `${name}.json`, mimeType: 'application/json', text });
    }
    const logs = logsOf(records);
    const text = kind === 'runs' ? runsCsv(logs) : setsCsv(logs, exerciseName);
    await shareFile({ name: `${name}-${kind}.csv`, mimeType: 'text/csv', text });
  } catch (error) {
    recordError(error);
    showToast({ message: t('settings.exportFailed'), failure: true });
  }
}
