import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CauseLines } from '@/components/log/cause-card';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { openInBrowser } from '@/components/ui/failure';
import { Text } from '@/components/ui/text';
import { failedStepName, type LogDocument } from '@/lib/logs/document';
import { useCan, useIsMetered } from '@/lib/queries/host-state';
import { useAnnotations, useLog, usePreparedLog } from '@/lib/queries/log-reads';
import { AnnotationList } from './annotation-list';
import { CheckRow, type CheckProps } from './check-row';
import { stateOf } from './describe-check';
import { useOpenLog } from './use-open-log';

const SUMMARY_LINES = 6;
/** Jobs further down the list are looked up when they are tapped. */
const PREPARED_CHECKS = 3;

interface Props extends CheckProps {
  /** The check's place among the failed ones, from 0. */
  place: number;
  isVisible: boolean;
}

function CardBody({
  place,
  isVisible,
  log,
  isReading,
  ...row
}: Props & { log?: LogDocument; isReading?: boolean }) {
  const { t } = useTranslation();
  const { pull, check } = row;
  const openLog = useOpenLog(pull, check);
  const { data: annotations = [] } = useAnnotations(pull, check, isVisible);
  const { readUnasked = false } = useCan(pull.hostId);
  usePreparedLog(pull, check, isVisible && readUnasked && place < PREPARED_CHECKS && !isReading);

  const step = log && failedStepName(log);
  const summary = check.summary || (check.conclusion === 'cancelled' && stateOf(check, t));
  const outsideUrl = check.jobRef === null && check.webUrl;
  const tone = place === 0 ? 'primary' : 'secondary';
  return (
    <Card className="mx-3 mb-3">
      <CheckRow {...row} />
      <View className="gap-2 px-3 pb-3">
        {summary || step ? (
          <Text size="detail" color="muted" numberOfLines={SUMMARY_LINES} className="-mt-1.5">
            {[step && t('checks.failedIn', { step }), summary].filter(Boolean).join('\n')}
          </Text>
        ) : null}
        {isReading && (
          <View className="h-[92px] items-center justify-center rounded-tag bg-sunken">
            <Text size="detail" color="muted">
              {t('checks.readingLog')}
            </Text>
          </View>
        )}
        {log && log.lineStarts.length > 0 && (
          <View className="min-h-[92px] justify-center rounded-tag bg-danger-soft p-2.5">
            <CauseLines log={log} />
          </View>
        )}
        {outsideUrl ? (
          <Button tone={tone} label={t('common.openInBrowser')} onPress={() => openInBrowser(outsideUrl)} />
        ) : (
          <Button tone={tone} label={t('checks.openLog')} onPress={openLog} />
        )}
        <AnnotationList annotations={annotations} />
      </View>
    </Card>
  );
}

function CardWithExcerpt(props: Props) {
  const { data, isLoading } = useLog(props.pull, props.check, props.isVisible);
  return <CardBody {...props} log={data?.kind === 'log' ? data.log : undefined} isReading={isLoading} />;
}

/** Only the first failed check's log is downloaded before a tap, and none on a metered network. */
export function FailedCheckCard(props: Props) {
  const hasExcerpt = !useIsMetered() && props.place === 0 && props.check.jobRef !== null;
  return hasExcerpt ? <CardWithExcerpt {...props} /> : <CardBody {...props} />;
}
