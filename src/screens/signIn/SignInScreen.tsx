import IconFingerprint from '@tabler/icons-react-native/IconFingerprint';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { ScreenFooter } from '@/components/ui/ScreenFooter';
import { spacing } from '@/constants/theme';
import { useSignIn } from '@/hooks/session/useSignIn';
import { useIsNarrowWindow } from '@/hooks/ui/useIsNarrowWindow';
import type { SessionNotice } from '@/services/session/sessionState';

import { Racetrack } from './Racetrack';
import { SignInNotice } from './SignInNotice';

/** The height of a three-line notice. It is reserved, so that a notice moves nothing. */
const NOTICE_AREA_HEIGHT = 86;

export function SignInScreen({ sessionNotice }: { sessionNotice: SessionNotice | null }) {
  const { t } = useTranslation();
  const { state, isSupported, startCeremony, requestRegistration, resetState, resumeWipe } =
    useSignIn();
  const isNarrow = useIsNarrowWindow();
  const activeCeremony = state.status === 'inProgress' ? state.ceremony : null;
  const isDisabled = !isSupported || activeCeremony !== null;

  return (
    <Screen gradient="signIn">
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <Racetrack />
        <View style={styles.introduction}>
          <AppText role="heading" variant={isNarrow ? 'subtitle' : 'title'} align="center">
            {t('account.signIn.headline')}
          </AppText>
          <AppText variant={isNarrow ? 'body' : 'largeBody'} align="center">
            {t('account.signIn.description')}
          </AppText>
        </View>
      </ScrollView>
      <ScreenFooter style={styles.footer}>
        <View style={styles.noticeArea}>
          {isSupported ? (
            <SignInNotice
              state={state}
              sessionNotice={sessionNotice}
              onRetry={startCeremony}
              onResumeWipe={resumeWipe}
            />
          ) : (
            <Notice tone="error" message={t('account.signIn.failures.unsupported')} />
          )}
        </View>
        <Button
          variant="light"
          icon={IconFingerprint}
          label={t('account.signIn.login')}
          isBusy={activeCeremony === 'login'}
          isDisabled={isDisabled}
          onPress={() => startCeremony('login')}
        />
        <Button
          variant="dark"
          label={t('account.signIn.registration')}
          isBusy={activeCeremony === 'registration'}
          isDisabled={isDisabled}
          onPress={requestRegistration}
        />
      </ScreenFooter>
      <ConfirmSheet
        isOpen={state.status === 'confirmingRegistration'}
        title={t('account.existingRecords.title')}
        message={t('account.existingRecords.message')}
        confirmButton={{
          icon: IconFingerprint,
          label: t('account.existingRecords.login'),
          onPress: () => startCeremony('login'),
        }}
        secondaryButton={{
          label: t('account.existingRecords.registration'),
          onPress: () => startCeremony('registration'),
        }}
        onClose={resetState}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'space-evenly' },
  introduction: { gap: spacing.xs, paddingHorizontal: spacing.card, paddingBottom: spacing.sm },
  footer: { gap: 10, paddingTop: 0 },
  noticeArea: { minHeight: NOTICE_AREA_HEIGHT, justifyContent: 'flex-end' },
});
