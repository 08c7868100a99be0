import { useEffect, useState } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from '@/App';
import { LanguageProvider } from '@/hooks/app/useLanguage';
import type { AppServices } from '@/services/appServices';

import { createDevServices } from './devServices';
import type { ChooserRequest, ChooserResult } from './passkeys/fakePasskeyClient';
import { PasskeyChooser, type PasskeyChooserProps } from './passkeys/PasskeyChooser';

/** The app on its stand-in services, beside the chooser of the fake passkey client. */
export function DevApp() {
  const [services, setServices] = useState<AppServices | null>(null);
  const [chooserProps, setChooserProps] = useState<PasskeyChooserProps | null>(null);

  useEffect(() => {
    async function showChooser(request: ChooserRequest): Promise<ChooserResult> {
      const result = await new Promise<ChooserResult>((onResult) =>
        setChooserProps({ ...request, onResult }),
      );
      setChooserProps(null);
      return result;
    }

    void createDevServices(showChooser).then(setServices);
  }, []);

  return (
    <SafeAreaProvider>
      {services && <App services={services} />}
      <LanguageProvider>{chooserProps && <PasskeyChooser {...chooserProps} />}</LanguageProvider>
    </SafeAreaProvider>
  );
}
