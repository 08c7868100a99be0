import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useRootNavigation } from './useRootNavigation';
import { useServices } from './useServices';
import { useToast } from './useToast';

/** Returns a function that opens the file picker, and then the Import screen for the picked files. */
export function useCsvImportPicker(): () => void {
  const { t } = useTranslation();
  const { fileExchange } = useServices();
  const navigation = useRootNavigation();
  const showToast = useToast();

  const { mutate, isPending } = useMutation({
    mutationFn: () => fileExchange.pickFiles(),
    onSuccess: (files) => {
      if (files.length > 0) {
        navigation.navigate('Import', { files });
      }
    },
    onError: () => showToast({ message: t('csv.pickerFailed'), tone: 'error' }),
  });

  return () => {
    // The system picker rejects a second request while it is open.
    if (!isPending) {
      mutate();
    }
  };
}
