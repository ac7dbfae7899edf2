import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { hasFailed, isRunning, type CheckList } from '@/lib/model/check';
import { joinFacts } from './describe-check';

export function ChecksSummary({ checks, othersHidden }: CheckList) {
  const { t } = useTranslation();
  const failed = checks.filter(hasFailed).length;
  const running = checks.filter(isRunning).length;
  const skipped = checks.filter(({ conclusion }) => conclusion === 'skipped').length;
  const passed = checks.length - failed - running - skipped;
  const calm = running > 0 ? t('checks.running', { count: running }) : t('checks.passed');
  const tally = joinFacts(
    failed > 0 && running > 0 && t('checks.tally.running', { amount: running }),
    passed > 0 && t('checks.tally.passed', { amount: passed }),
    skipped > 0 && t('checks.tally.skipped', { amount: skipped }),
  );
  return (
    <View className="gap-2 px-4 pb-3 pt-4">
      <View aria-live="polite">
        <Text role="heading" size="heading">
          {failed > 0 ? t('checks.failed', { count: failed }) : calm}
        </Text>
        {tally ? (
          <Text size="detail" color="muted">
            {tally}
          </Text>
        ) : null}
      </View>
      {othersHidden && (
        <Notice tone="pending" title={t('checks.othersHidden')} detail={t('checks.othersHiddenDetail')} />
      )}
    </View>
  );
}
