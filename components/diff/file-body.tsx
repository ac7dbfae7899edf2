import Binary from 'lucide-react-native/icons/binary';
import File from 'lucide-react-native/icons/file';
import FileText from 'lucide-react-native/icons/file-text';
import FolderGit from 'lucide-react-native/icons/folder-git-2';
import { memo, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { openInBrowser } from '@/components/ui/failure';
import { QueryView } from '@/components/ui/query-view';
import { imageTypeOf, isBinary, MAX_LINES_UNASKED, sizeOf, submoduleCommitsOf } from '@/lib/diff/content';
import { useCompletedFile, type ShownFile } from '@/lib/queries/diff-reads';
import { useIsMetered } from '@/lib/queries/host-state';
import { ImageDiff } from './image-diff';
import { TextDiff, type FileProps } from './text-diff';
import { factsOf } from './wording';

/** Says what a file with no lines to show is. */
function Placeholder({ pull, file }: ShownFile) {
  const { t } = useTranslation();
  const detailOf = (...more: string[]) => [...factsOf(t, file), ...more].join('\n');
  if (file.content === 'submodule') {
    const { from, to } = submoduleCommitsOf(file);
    const change = t(`diff.file.submodule${from && to ? 'Moved' : to ? 'Added' : 'Removed'}`, { from, to });
    return (
      <EmptyState
        icon={FolderGit}
        title={t('diff.file.submodule')}
        detail={from || to ? detailOf(change) : detailOf()}
      />
    );
  }
  if (isBinary(file)) {
    return (
      <EmptyState icon={Binary} title={t('diff.file.binary')} detail={detailOf(t('diff.file.binaryDetail'))}>
        <Button label={t('common.openInBrowser')} onPress={() => openInBrowser(`${pull.webUrl}/files`)} />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon={File}
      title={t(file.content === 'empty' ? 'diff.file.empty' : 'diff.file.unchanged')}
      detail={detailOf()}
    />
  );
}

type Props = FileProps & { isWanted?: boolean };

function CompletedFile(props: Props) {
  return (
    <QueryView query={useCompletedFile(props)} hostId={props.pull.hostId} webUrl={props.pull.webUrl}>
      {(file) => <FileBody {...props} file={file} />}
    </QueryView>
  );
}

export const FileBody = memo(function FileBody(props: Props) {
  const { file, target } = props;
  const { t } = useTranslation();
  const isMetered = useIsMetered();
  const [wasAsked, setAsked] = useState(props.isWanted);
  const lines = useMemo(() => sizeOf(file), [file]);

  if (isBinary(file)) return imageTypeOf(file.path) ? <ImageDiff {...props} /> : <Placeholder {...props} />;
  const isWanted = wasAsked || target !== null;
  const isOmitted = file.content === 'omitted';
  const hurdle = lines > MAX_LINES_UNASKED ? 'large' : isOmitted && isMetered ? 'omitted' : null;
  if (hurdle && !isWanted) {
    return (
      <EmptyState
        icon={FileText}
        title={t(`diff.file.${hurdle}`)}
        detail={t(`diff.file.${hurdle}Detail`, { lines })}
      >
        <Button tone="primary" label={t('diff.file.loadAnyway')} onPress={() => setAsked(true)} />
      </EmptyState>
    );
  }
  if (isOmitted) return <CompletedFile {...props} isWanted={isWanted} />;
  return file.content === 'text' ? <TextDiff {...props} /> : <Placeholder {...props} />;
});
