import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/ui/ListCard';
import type { ImportFiles } from '@/csv/file/readFiles';
import { useFormatters } from '@/hooks/ui/useFormatters';

import { FileRow } from './FileRow';
import { describeRefusal } from './importMessages';

/** One row for the files that were read, and one for each file that was refused. */
export function FilesCard({ files }: { files: ImportFiles }) {
  const { t } = useTranslation();
  const { formatDateRange } = useFormatters();
  const { ticketFiles, refusedFiles, dateRange } = files;
  const onlyFile = ticketFiles.length === 1 ? ticketFiles[0] : undefined;
  const rowCountText = t('csv.files.rowCount', {
    count: ticketFiles.reduce(
      (sum, file) => sum + file.tickets.length + file.invalidRows.length,
      0,
    ),
  });

  return (
    <ListCard>
      <FileRow
        title={onlyFile?.name ?? t('csv.files.count', { count: ticketFiles.length })}
        subtitle={dateRange ? `${rowCountText} · ${formatDateRange(dateRange)}` : rowCountText}
      />
      {refusedFiles.map(({ name, refusal }, index) => (
        <FileRow
          key={index}
          title={t('csv.files.skipped', { fileName: name })}
          subtitle={describeRefusal(refusal, t)}
          isRefused
        />
      ))}
    </ListCard>
  );
}
