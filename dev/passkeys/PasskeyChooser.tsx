import IconChartLine from '@tabler/icons-react-native/IconChartLine';
import IconFingerprint from '@tabler/icons-react-native/IconFingerprint';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { IconBadge } from '@/components/ui/IconBadge';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { colors, spacing } from '@/constants/theme';
import { isDemoCredentialId } from '@dev/demoAccount';

import type { ChooserRequest, ChooserResult } from './fakePasskeyClient';

const CEREMONY_TEXT = {
  create: { title: 'Create a passkey', rowSubtitle: 'Save this passkey and continue' },
  get: { title: 'Choose a passkey', rowSubtitle: 'Created on this device' },
};

export interface PasskeyChooserProps extends ChooserRequest {
  onResult: (result: ChooserResult) => void;
}

/** Stands in for the system's passkey sheet. */
export function PasskeyChooser({ ceremony, passkeys, onResult }: PasskeyChooserProps) {
  const { title, rowSubtitle } = CEREMONY_TEXT[ceremony];

  return (
    <Sheet isOpen title={title} onClose={() => onResult('cancelled')}>
      <AppText color={colors.secondaryText}>
        In development, this sheet stands in for your fingerprint or face.
      </AppText>
      <ListCard style={styles.passkeyList}>
        {passkeys.map((passkey) => {
          const isDemo = isDemoCredentialId(passkey.credentialId);
          return (
            <ListRow
              key={passkey.credentialId}
              title={passkey.label}
              subtitle={isDemo ? 'A year of sample bets' : rowSubtitle}
              leading={
                isDemo ? (
                  <IconBadge icon={IconChartLine} color={colors.profit} />
                ) : (
                  <IconBadge icon={IconFingerprint} color={colors.accent} />
                )
              }
              onPress={() => onResult(passkey)}
            />
          );
        })}
      </ListCard>
      <AppText variant="caption">Or simulate a failure</AppText>
      <View style={styles.failures}>
        <Chip label="Unsupported" onPress={() => onResult('unsupported')} />
        <Chip label="Other error" onPress={() => onResult('failed')} />
        {ceremony === 'get' && (
          <Chip label="No passkey found" onPress={() => onResult('noCredentials')} />
        )}
      </View>
      <Button variant="secondary" label="Cancel" onPress={() => onResult('cancelled')} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  passkeyList: { marginVertical: spacing.xs, backgroundColor: colors.chip },
  failures: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginBottom: spacing.sm },
});
