import File from 'lucide-react-native/icons/file';
import { memo, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/empty-state';
import { QueryView } from '@/components/ui/query-view';
import type { DiffTarget } from '@/lib/model/diff';
import type { PullRequest } from '@/lib/model/pull';
import { usePlacedDrafts, type PlacedDraft } from '@/lib/queries/diff-pending';
import { useCan } from '@/lib/queries/host-state';
import { useFiles } from '@/lib/queries/pull-reads';
import type { LineDraft } from '@/lib/storage/line-drafts';
import { DraftingContext } from './drafting';
import { FilePages } from './file-pages';
import { LineComposer } from './line-composer';

const Pages = memo(FilePages);
const NONE: PlacedDraft[] = [];

/** A new `target` object jumps to that line or file. */
export function FilesTab({ pull, target }: { pull: PullRequest; target: DiffTarget | null }) {
  const { t } = useTranslation();
  const [editing, setEditing] = useState<(PlacedDraft & { behind: PlacedDraft[] }) | null>(null);
  const [moving, move] = useState<LineDraft | null>(null);
  const { commentOnLines } = useCan(pull.hostId);
  const stored = usePlacedDrafts(pull);
  // The cards behind the composer wait for it to close, so that a keystroke redraws no list.
  const drafts = commentOnLines ? (editing?.behind ?? stored) : NONE;
  const drafting = useMemo(
    () => ({
      drafts,
      moving,
      move,
      edit: (placed: PlacedDraft) => setEditing({ ...placed, behind: drafts }),
    }),
    [drafts, moving],
  );
  // A target's numbers mean other lines in a later commit.
  const [aim, setAim] = useState({ target, commit: pull.headSha });
  if (aim.target !== target) setAim({ target, commit: pull.headSha });

  return (
    <DraftingContext value={drafting}>
      <QueryView query={useFiles(pull)} hostId={pull.hostId} webUrl={pull.webUrl}>
        {(files) =>
          files.length > 0 ? (
            <Pages
              key={pull.headSha}
              pull={pull}
              allFiles={files}
              target={aim.commit === pull.headSha ? target : null}
            />
          ) : (
            <EmptyState
              icon={File}
              title={t('diff.noFiles')}
              detail={
                pull.changedFiles
                  ? t('diff.partial', { listed: 0, total: pull.changedFiles })
                  : t('diff.noFilesDetail')
              }
            />
          )
        }
      </QueryView>
      {editing && (
        <LineComposer
          key={editing.draft.id}
          pull={pull}
          draft={editing.draft}
          range={editing.range}
          // A slow send may finish after another composer has opened.
          onClose={() => setEditing((open) => (open?.draft.id === editing.draft.id ? null : open))}
        />
      )}
    </DraftingContext>
  );
}
