import FileX from 'lucide-react-native/icons/file-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { durationOf, joinFacts, nameOf, stateOf } from '@/components/checks/describe-check';
import { EmptyState } from '@/components/ui/empty-state';
import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { TitleBar } from '@/components/ui/title-bar';
import { failedStepName } from '@/lib/logs/document';
import type { Check } from '@/lib/model/check';
import { useLog, type PullHead } from '@/lib/queries/log-reads';
import { useChecks } from '@/lib/queries/pull-reads';
import { LogViewer } from './log-viewer';
import { MissingLog } from './missing-log';

function CheckLog({ pull, check, readAt }: { pull: PullHead; check: Check; readAt: number }) {
  const { t } = useTranslation();
  const query = useLog(pull, check);
  const log = query.data?.kind === 'log' ? query.data.log : null;
  const step = log && check.conclusion === 'failure' && failedStepName(log);
  const subtitle = joinFacts(
    step ? t('checks.failedIn', { step }) : stateOf(check, t),
    durationOf(check, readAt, t),
  );

  if (log && log.lineStarts.length > 0) return <LogViewer log={log} check={check} subtitle={subtitle} />;
  return (
    <>
      <TitleBar title={nameOf(check)} subtitle={subtitle} />
      <QueryView query={query} hostId={pull.hostId} webUrl={check.webUrl}>
        {(result) =>
          result.kind === 'missing' ? (
            <MissingLog
              reason={result.reason}
              hostId={pull.hostId}
              webUrl={check.webUrl}
              isRetrying={query.isFetching}
              onRetry={() => query.refetch()}
            />
          ) : (
            <EmptyState icon={FileX} title={t('log.empty')} detail={t('log.emptyDetail')} />
          )
        }
      </QueryView>
    </>
  );
}

/** On the Gitea family a check gets a new id with each change of state, and keeps its job. */
function useFollowedCheck(checks: Check[] | undefined, checkId: string): Check | undefined {
  const [opened, setOpened] = useState<Check>();
  const same = checks?.find(({ id }) => id === checkId);
  if (same && !opened) setOpened(same);
  return same ?? checks?.find(({ name, jobRef }) => name === opened?.name && jobRef === opened.jobRef);
}

export function LogScreen({ pull, checkId }: { pull: PullHead; checkId: string }) {
  const { t } = useTranslation();
  const query = useChecks(pull, { poll: true });
  const check = useFollowedCheck(query.data?.checks, checkId);
  return (
    <Screen>
      {check ? (
        <CheckLog
          key={`${check.id} ${check.status}`}
          pull={pull}
          check={check}
          readAt={query.dataUpdatedAt}
        />
      ) : (
        <>
          <TitleBar title={t('log.title')} />
          <QueryView query={query} hostId={pull.hostId}>
            {() => <EmptyState icon={FileX} title={t('log.checkGone')} detail={t('log.checkGoneDetail')} />}
          </QueryView>
        </>
      )}
    </Screen>
  );
}
