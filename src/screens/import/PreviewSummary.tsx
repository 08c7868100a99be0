import IconChevronDown from '@tabler/icons-react-native/IconChevronDown';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { ScreenFooter } from '@/components/ui/ScreenFooter';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { colors } from '@/constants/theme';
import type { ImportFiles } from '@/csv/file/readFiles';
import type { ImportPreview } from '@/csv/preview/importPreview';
import type { PreviewStep } from '@/hooks/import/useCsvImport';
import { useAnnouncement } from '@/hooks/ui/useAnnouncement';

import { AnswersCard } from './AnswersCard';
import { ChangesCard } from './ChangesCard';
import { FilesCard } from './FilesCard';
import { GroupTabs } from './GroupTabs';
import { findMainChange } from './mainChange';
import { PreviewRow } from './PreviewRow';
import { getInitialGroup, getRowGroups } from './rowGroups';
import { SegmentList } from './SegmentList';

/** A longer group is cut to this many rows at first, so that the totals below it are in reach. */
const COLLAPSED_ROW_COUNT = 2;
/** An expanded group grows by this many rows, because FlashList computes a layout for each item. */
const PAGE_SIZE = 200;
const SHOW_ALL_ITEM = 'showAll' as const;

interface PreviewSummaryProps {
  files: ImportFiles;
  preview: ImportPreview;
  onShowStep: (step: PreviewStep) => void;
  onImport: () => void;
  onClose: () => void;
}

export function PreviewSummary({
  files,
  preview,
  onShowStep,
  onImport,
  onClose,
}: PreviewSummaryProps) {
  const { t } = useTranslation();
  const groups = getRowGroups(preview);
  const [{ group, pageCount }, setList] = useState({
    group: getInitialGroup(groups),
    pageCount: 0,
  });
  const rows = groups[group];
  const isCollapsed = pageCount === 0 && rows.length > COLLAPSED_ROW_COUNT + 1;
  const items = isCollapsed
    ? [...rows.slice(0, COLLAPSED_ROW_COUNT), SHOW_ALL_ITEM]
    : rows.slice(0, Math.max(pageCount, 1) * PAGE_SIZE);
  const hasNextPage = !isCollapsed && items.length < rows.length;
  const showNextPage = () => setList({ group, pageCount: pageCount + 1 });
  const hasSeveralFiles = files.ticketFiles.length > 1;
  const mainChange = findMainChange(preview.changes);
  const heading = t(`csv.groups.${group}.heading`, { count: rows.length });
  useAnnouncement(heading);

  return (
    <>
      <SegmentList
        header={
          <>
            <FilesCard files={files} />
            <GroupTabs
              groups={groups}
              selectedGroup={group}
              onSelect={(nextGroup) => setList({ group: nextGroup, pageCount: 0 })}
            />
            <SectionHeader title={heading} />
          </>
        }
        items={items}
        onEndReached={hasNextPage ? showNextPage : undefined}
        renderItem={(item) =>
          item === SHOW_ALL_ITEM ? (
            <ListRow
              title={t('csv.showAll', { rowCount: rows.length })}
              trailing={<IconChevronDown size={18} color={colors.secondaryText} />}
              onPress={showNextPage}
            />
          ) : (
            <PreviewRow row={item} showsFileName={hasSeveralFiles} />
          )
        }
        footer={
          <>
            <SectionHeader title={t('csv.summary.title')} />
            <ChangesCard preview={preview} />
            <AnswersCard preview={preview} onShowStep={onShowStep} />
          </>
        }
      />
      <ScreenFooter>
        {mainChange ? (
          <Button
            label={t(`csv.confirm.${mainChange.kind}`, { count: mainChange.count })}
            onPress={onImport}
          />
        ) : (
          <Button label={t('common.actions.done')} onPress={onClose} />
        )}
      </ScreenFooter>
    </>
  );
}
