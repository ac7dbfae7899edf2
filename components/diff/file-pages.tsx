import CheckCheck from 'lucide-react-native/icons/check-check';
import { useContext, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { openInBrowser } from '@/components/ui/failure';
import { Notice } from '@/components/ui/notice';
import { QueryView } from '@/components/ui/query-view';
import type { DiffTarget, FileDiff } from '@/lib/model/diff';
import type { PullRequest } from '@/lib/model/pull';
import { diffSplitSetting, diffWrapSetting } from '@/lib/storage/diff-settings';
import { readLastFile, saveLastFile } from '@/lib/storage/viewed';
import { DraftingContext } from './drafting';
import { FileBody } from './file-body';
import { FilePager } from './file-pager';
import { FileTitle } from './file-title';
import { UnsentComments } from './unsent-comments';
import { useCodeWidth } from './use-code-width';
import { useScope, type Scope } from './use-scope';
import { ViewMenu } from './view-menu';

/** A phone held sideways has the width for one bar, and not the height for two. */
const ONE_BAR = { leastWidth: 720, mostHeight: 500 };

interface Props {
  pull: PullRequest;
  allFiles: FileDiff[];
  target: DiffTarget | null;
}

function Banners({ pull, allFiles, scope }: Omit<Props, 'target'> & { scope: Scope }) {
  const { t } = useTranslation();
  const { moving, move } = useContext(DraftingContext);
  const total = pull.changedFiles ?? 0;
  return (
    <>
      {allFiles.length < total && (
        <Notice
          isBanner
          tone="pending"
          title={t('diff.partial', { listed: allFiles.length, total })}
          action={{ label: t('common.openInBrowser'), onPress: () => openInBrowser(`${pull.webUrl}/files`) }}
        />
      )}
      {scope.whyAll && (
        <Notice
          isBanner
          tone="pending"
          title={t('diff.since.showingAll')}
          detail={t(`diff.since.${scope.whyAll}`)}
          action={{ label: t('common.dismiss'), onPress: () => scope.setNarrowed(false) }}
        />
      )}
      {moving && (
        <Notice
          isBanner
          tone="accent"
          title={t('diff.draft.moving')}
          action={{ label: t('common.cancel'), onPress: () => move(null) }}
        />
      )}
    </>
  );
}

/** One file at a time, with the bars that lead to the others. */
export function FilePages({ pull, allFiles, target }: Props) {
  const { t } = useTranslation();
  const scope = useScope(pull, allFiles);
  const { width, fitsSplit } = useCodeWidth();
  const { height, fontScale } = useWindowDimensions();
  // Not remembered: in some languages indentation is meaning, so hiding it is a choice for one review.
  const [hidesWhitespace, setHidesWhitespace] = useState(false);
  const view = {
    wraps: diffWrapSetting.useValue(),
    isSplit: diffSplitSetting.useValue() && fitsSplit,
    hidesWhitespace,
  };

  const [position, setPosition] = useState<DiffTarget | { path?: string }>(
    () => target ?? { path: readLastFile(pull) },
  );
  function jumpTo(nextTarget: DiffTarget) {
    scope.setNarrowed(false);
    setPosition({ ...nextTarget });
  }
  const [followed, setFollowed] = useState(target);
  if (target !== followed) {
    setFollowed(target);
    if (target) jumpTo(target);
  }
  useEffect(() => {
    if (position.path && position.path !== readLastFile(pull)) saveLastFile(pull, position.path);
  }, [pull, position.path]);

  const { files, since, awaited } = scope;
  const file = awaited ? undefined : (files.find(({ path }) => path === position.path) ?? files[0]);
  const hasOneBar = width / fontScale >= ONE_BAR.leastWidth && height <= ONE_BAR.mostHeight;
  const header = (
    <View
      className={`flex-row items-center justify-end gap-2 ${hasOneBar ? 'flex-1 pl-2' : 'border-b border-line bg-surface pl-4 pr-3'}`}
    >
      {file && <FileTitle file={file} />}
      <ViewMenu scope={scope} {...view} onHideWhitespace={setHidesWhitespace} />
    </View>
  );
  return (
    <>
      {!hasOneBar && header}
      <Banners pull={pull} allFiles={allFiles} scope={scope} />
      <View className="flex-1">
        {file ? (
          <FileBody
            key={`${since}/${file.path}`}
            pull={pull}
            file={file}
            since={since}
            target={'line' in position && position.path === file.path && !since ? position : null}
            {...view}
          />
        ) : awaited ? (
          <QueryView query={awaited} hostId={pull.hostId} webUrl={pull.webUrl}>
            {() => null}
          </QueryView>
        ) : (
          <EmptyState icon={CheckCheck} title={t('diff.since.nothing')}>
            <Button label={t('diff.since.showAll')} onPress={() => scope.setNarrowed(false)} />
          </EmptyState>
        )}
      </View>
      <View className="min-h-12 flex-row items-center border-t border-line bg-surface px-3">
        {file && (
          <FilePager
            pull={pull}
            file={file}
            files={files}
            allFiles={allFiles}
            onChoose={(path) => setPosition({ path })}
          />
        )}
        <UnsentComments pull={pull} fileCount={files.length} onShow={jumpTo} />
        {hasOneBar && header}
      </View>
    </>
  );
}
