import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ScreenFooter } from '@/components/ui/ScreenFooter';
import type { ResultPair } from '@/csv/preview/compareBets';

import { QuestionHeader } from './QuestionHeader';
import { ResultPairRow } from './ResultPairRow';
import { SegmentList } from './SegmentList';

interface ResultConfirmationProps {
  pairs: ResultPair[];
  onAnswer: (areSameTickets: boolean) => void;
}

export function ResultConfirmation({ pairs, onAnswer }: ResultConfirmationProps) {
  const { t } = useTranslation();

  return (
    <>
      <SegmentList
        header={
          <QuestionHeader
            title={t('csv.results.title')}
            message={t('csv.results.message', { count: pairs.length })}
          />
        }
        items={pairs}
        renderItem={(pair) => <ResultPairRow pair={pair} />}
      />
      <ScreenFooter style={styles.footer}>
        <Button
          label={t('csv.results.new')}
          variant="secondary"
          onPress={() => onAnswer(false)}
          style={styles.button}
        />
        <Button
          label={t('csv.results.same')}
          onPress={() => onAnswer(true)}
          style={styles.button}
        />
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row' },
  button: { flexGrow: 1, flexShrink: 1 },
});
