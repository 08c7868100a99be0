import IconFileAlert from '@tabler/icons-react-native/IconFileAlert';
import IconFileText from '@tabler/icons-react-native/IconFileText';
import { useTranslation } from 'react-i18next';

import { IconBadge } from '@/components/ui/IconBadge';
import { joinDetails } from '@/components/ui/joinDetails';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { colors } from '@/constants/theme';
import type { FailedFile } from '@/csv/table/fileError';
import type { ImportDraft } from '@/hooks/import/importPipeline';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { describeFileError } from '@/screens/import/fileMessages';

interface FilesCardProps {
  draft: ImportDraft;
  failedFiles: FailedFile[];
}

/** One row for the files that were read, and one for each file that could not be. */
export function FilesCard({ draft: { files, dateRange }, failedFiles }: FilesCardProps) {
  const { t } = useTranslation();
  const { formatDateRange } = useFormatters();
  const onlyFile = files.length === 1 ? files[0] : undefined;
  const rowCountText = t('csv.files.rowCount', {
    count: files.reduce((sum, file) => sum + file.validRows.length + file.invalidRows.length, 0),
  });

  return (
    <ListCard>
      <ListRow
        title={onlyFile?.name ?? t('csv.files.count', { count: files.length })}
        subtitle={joinDetails([rowCountText, dateRange !== null && formatDateRange(dateRange)])}
        leading={<IconBadge icon={IconFileText} color={colors.info} />}
      />
      {failedFiles.map(({ name, error }, index) => (
        <ListRow
          key={index}
          title={t('csv.files.skipped', { fileName: name })}
          subtitle={describeFileError(error, t)}
          leading={<IconBadge icon={IconFileAlert} color={colors.warning} />}
        />
      ))}
    </ListCard>
  );
}
