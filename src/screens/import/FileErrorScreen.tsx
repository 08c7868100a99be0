import IconFileAlert from '@tabler/icons-react-native/IconFileAlert';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { IconBadge } from '@/components/ui/IconBadge';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { colors } from '@/constants/theme';
import type { FailedFile } from '@/csv/table/fileError';

import { describeFileError } from './fileMessages';
import { ImportStatus } from './ImportStatus';

interface FileErrorScreenProps {
  failedFiles: readonly FailedFile[];
  onChooseFiles: () => void;
  onClose: () => void;
}

/** Shown when none of the picked files can be read. */
export function FileErrorScreen({ failedFiles, onChooseFiles, onClose }: FileErrorScreenProps) {
  const { t } = useTranslation();
  const onlyFile = failedFiles.length === 1 ? failedFiles[0] : undefined;

  return (
    <>
      <ScreenHeader title={t('csv.title')} backKind="close" onBack={onClose} />
      <ImportStatus
        icon={IconFileAlert}
        color={colors.warning}
        title={t('csvFile.fileErrors.title', { count: failedFiles.length })}
        message={onlyFile ? describeFileError(onlyFile.error, t) : t('csvFile.fileErrors.seeBelow')}
        details={
          <ListCard>
            {failedFiles.map(({ name, error }, index) => (
              <ListRow
                key={index}
                title={name}
                subtitle={onlyFile ? undefined : describeFileError(error, t)}
                leading={<IconBadge icon={IconFileAlert} color={colors.warning} />}
              />
            ))}
          </ListCard>
        }
        buttons={<Button label={t('csvFile.fileErrors.chooseAnother')} onPress={onChooseFiles} />}
      />
    </>
  );
}
