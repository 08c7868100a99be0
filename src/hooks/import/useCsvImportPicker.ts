import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/hooks/app/useServices';
import { useRootNavigation } from '@/hooks/ui/useRootNavigation';
import { useToast } from '@/hooks/ui/useToast';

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
