import IconBrowser from '@tabler/icons-react-native/IconBrowser';
import { useEffect, useState } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { StatusScreen } from '@/components/StatusScreen';
import { LanguageProvider } from '@/hooks/app/useLanguage';
import { getDevControls } from '@dev/controls';
import { DevApp } from '@dev/DevApp';

import { loadBrowserFonts } from './fonts';
import { emulateFontScale } from './fontScale';
import { acquireTabLock } from './tabLock';

/** In a browser, expo-sqlite opens its files only in a secure context, and only in one tab. */
const NOTICES = {
  insecureContext: {
    title: 'Open this page on localhost',
    message:
      'A browser keeps the preview’s records only on localhost or over HTTPS. On a phone, scan Expo’s QR code instead.',
  },
  otherTab: {
    title: 'Hanasa is open in another tab',
    message: 'The preview runs in one tab at a time. Close the other tab to continue here.',
  },
};

type TabStatus = 'loading' | 'ready' | keyof typeof NOTICES;

/** Renders DevApp once this tab can open the database, and until then the reason why it cannot. */
export function BrowserApp() {
  const [status, setStatus] = useState<TabStatus>('loading');

  useEffect(() => {
    async function prepareTab(): Promise<TabStatus> {
      emulateFontScale(getDevControls().fontScale ?? 1);
      await loadBrowserFonts();
      if (!isSecureContext) {
        return 'insecureContext';
      }
      await acquireTabLock(() => setStatus('otherTab'));
      return 'ready';
    }

    void prepareTab().then(setStatus);
  }, []);

  if (status === 'loading') {
    return null;
  }
  if (status === 'ready') {
    return <DevApp />;
  }
  return (
    <SafeAreaProvider>
      <LanguageProvider>
        <StatusScreen icon={IconBrowser} {...NOTICES[status]} />
      </LanguageProvider>
    </SafeAreaProvider>
  );
}
