import IconShare2 from '@tabler/icons-react-native/IconShare2';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { colors } from '@/constants/theme';
import { useToday } from '@/hooks/app/useToday';
import type { useCsvExport } from '@/hooks/export/useCsvExport';
import { useFormatters } from '@/hooks/ui/useFormatters';

import { IconBadge } from './ui/IconBadge';
import { ListRow } from './ui/ListRow';

interface ExportRowProps {
  title: string;
  csvExport: ReturnType<typeof useCsvExport>;
}

/** Starts a CSV export. Its subtitle shows the progress, or when an export was last started. */
export function ExportRow({ title, csvExport }: ExportRowProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const currentYear = useToday().slice(0, 4);
  const { exportCsv, isExporting, progress, lastExportDate } = csvExport;

  function getSubtitle(): string {
    if (isExporting) {
      return t('account.settings.exporting', { percent: Math.round(progress * 100) });
    }
    if (lastExportDate === null) {
      return t('account.settings.neverExported');
    }
    const dateStyle = lastExportDate.startsWith(currentYear) ? 'monthDay' : 'yearMonthDay';
    return t('account.settings.lastExport', { date: formatDate(lastExportDate, dateStyle) });
  }

  return (
    <ListRow
      title={title}
      subtitle={getSubtitle()}
      leading={<IconBadge icon={IconShare2} color={colors.profit} />}
      trailing={isExporting ? <ActivityIndicator aria-hidden color={colors.text} /> : undefined}
      onPress={exportCsv}
    />
  );
}
