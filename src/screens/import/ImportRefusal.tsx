import IconFileAlert from '@tabler/icons-react-native/IconFileAlert';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/ListCard';
import { colors } from '@/constants/theme';
import type { RefusedFile } from '@/csv/file/readFiles';
import { useCsvImportPicker } from '@/hooks/import/useCsvImportPicker';

import { FileRow } from './FileRow';
import { describeRefusal } from './importMessages';
import { ImportStatus } from './ImportStatus';

export function ImportRefusal({ refusedFiles }: { refusedFiles: RefusedFile[] }) {
  const { t } = useTranslation();
  const pickFiles = useCsvImportPicker();
  const onlyFile = refusedFiles.length === 1 ? refusedFiles[0] : undefined;

  return (
    <ImportStatus
      icon={IconFileAlert}
      color={colors.warning}
      title={t('csv.refusals.title', { count: refusedFiles.length })}
      message={onlyFile ? describeRefusal(onlyFile.refusal, t) : t('csv.refusals.seeBelow')}
      details={
        <ListCard>
          {refusedFiles.map(({ name, refusal }, index) => (
            <FileRow
              key={index}
              title={name}
              subtitle={onlyFile ? undefined : describeRefusal(refusal, t)}
              isRefused
            />
          ))}
        </ListCard>
      }
      buttons={<Button label={t('csv.files.chooseAnother')} onPress={pickFiles} />}
    />
  );
}
