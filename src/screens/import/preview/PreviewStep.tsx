import IconChevronDown from '@tabler/icons-react-native/IconChevronDown';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { CardSegment } from '@/components/ui/CardSegment';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { ScreenFooter } from '@/components/ui/ScreenFooter';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { colors } from '@/constants/theme';
import type { FailedFile } from '@/csv/table/fileError';
import type { ImportDraft } from '@/hooks/import/importPipeline';
import type { DraftStep } from '@/hooks/import/useImportDraft';
import { usePreviewLookups } from '@/hooks/import/usePreviewLookups';
import { useAnnouncement } from '@/hooks/ui/useAnnouncement';
import type { MatchAnswer, MatchAnswers } from '@/import/matching/match';
import { PagedList } from '@/screens/import/PagedList';
import { getMainChange } from '@/screens/import/planChanges';

import { AnswersCard } from './AnswersCard';
import { ChangesCard } from './ChangesCard';
import { FilesCard } from './FilesCard';
import { GroupTabs } from './GroupTabs';
import { PreviewRow } from './PreviewRow';
import { getInitialGroup, getRowGroups } from './rowGroups';
import { UnpairedDaysCard } from './UnpairedDaysCard';

/** A longer group shows this many rows until it is expanded, to keep the totals below it visible. */
const COLLAPSED_ROW_COUNT = 2;
const SHOW_ALL_ITEM = 'showAll' as const;

interface PreviewStepProps {
  draft: ImportDraft;
  failedFiles: FailedFile[];
  isRefreshed: boolean;
  isUpdating: boolean;
  onShowStep: (step: DraftStep) => void;
  onAnswer: (answers: MatchAnswers) => void;
  onImport: () => void;
  onClose: () => void;
}

export function PreviewStep({
  draft,
  failedFiles,
  isRefreshed,
  isUpdating,
  onShowStep,
  onAnswer,
  onImport,
  onClose,
}: PreviewStepProps) {
  const { t } = useTranslation();
  const { preview, answers } = draft;
  const lookups = usePreviewLookups(preview);
  const groups = useMemo(() => getRowGroups(draft), [draft]);
  const [list, setList] = useState({ group: getInitialGroup(groups), isExpanded: false });
  // An answer can take the last row out of the selected group.
  const group = groups[list.group].length > 0 ? list.group : getInitialGroup(groups);
  const rows = groups[group];
  const isCollapsed = !list.isExpanded && rows.length > COLLAPSED_ROW_COUNT + 1;
  const mainChange = getMainChange(preview.summary);
  const heading = t(`csv.groups.${group}.heading`, { count: rows.length });
  useAnnouncement(heading);

  function answerMatch(matchId: string, answer: MatchAnswer) {
    const byMatchId = new Map(answers.matches.byMatchId).set(matchId, answer);
    onAnswer({ ...answers.matches, byMatchId });
  }

  return (
    <>
      <PagedList
        header={
          <>
            {isRefreshed && <Notice tone="info" message={t('csv.refreshed')} />}
            <FilesCard draft={draft} failedFiles={failedFiles} />
            {preview.unpairedDays.length > 0 && (
              <UnpairedDaysCard
                days={preview.unpairedDays}
                onPress={() => !isUpdating && onShowStep({ name: 'unpairedDays', draft })}
              />
            )}
            <GroupTabs
              groups={groups}
              selectedGroup={group}
              onSelect={(nextGroup) => setList({ group: nextGroup, isExpanded: false })}
            />
            <SectionHeader title={heading} />
          </>
        }
        items={isCollapsed ? [...rows.slice(0, COLLAPSED_ROW_COUNT), SHOW_ALL_ITEM] : rows}
        renderItem={(item, position) => (
          <CardSegment {...position}>
            {item === SHOW_ALL_ITEM ? (
              <ListRow
                title={t('csv.showAll', { rowCount: rows.length })}
                trailing={<IconChevronDown size={18} color={colors.secondaryText} />}
                onPress={() => setList({ group, isExpanded: true })}
              />
            ) : (
              <PreviewRow row={item} draft={draft} lookups={lookups} onAnswer={answerMatch} />
            )}
          </CardSegment>
        )}
        footer={
          <>
            <SectionHeader title={t('csv.summary.title')} />
            <ChangesCard draft={draft} />
            <AnswersCard draft={draft} onShowStep={(step) => !isUpdating && onShowStep(step)} />
          </>
        }
      />
      <ScreenFooter>
        {mainChange.count > 0 ? (
          <Button
            label={t(`csv.confirm.${mainChange.kind}`, { count: mainChange.count })}
            isBusy={isUpdating}
            onPress={onImport}
          />
        ) : (
          <Button label={t('common.actions.done')} isBusy={isUpdating} onPress={onClose} />
        )}
      </ScreenFooter>
    </>
  );
}
