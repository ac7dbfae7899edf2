import GitMerge from 'lucide-react-native/icons/git-merge';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { Checkbox } from '@/components/ui/checkbox';
import { FailureNotice, useWriteBlock } from '@/components/ui/failure';
import { Field } from '@/components/ui/field';
import { Segmented } from '@/components/ui/segmented';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { showToast } from '@/components/ui/toast';
import { MERGE_METHODS } from '@/lib/model/host';
import { whyNotMergeable } from '@/lib/model/merge';
import { useHostQuery } from '@/lib/queries/host-query';
import { mergeRulesRead } from '@/lib/queries/pull-reads';
import { useMerge, useUpdateBranch } from '@/lib/queries/pull-writes';
import type { ShownPull } from '@/lib/queries/shown-pull';
import { useDraft } from '@/lib/storage/drafts';
import { hostById } from '@/lib/storage/hosts';
import { MergeStanding } from './merge-standing';
import { NewCommitsNotice } from './pull-banners';
import { withHaptics } from './use-review';

export function MergeSheet({ pull, showNewCommits, onClose }: ShownPull & { onClose(): void }) {
  const { t } = useTranslation();
  const rules = useHostQuery(mergeRulesRead(pull)).data;
  const [chosen, setChosen] = useState(hostById(pull.hostId)?.defaultMergeMethod ?? 'merge');
  const [message, setMessage] = useDraft(pull, 'merge');
  const [deleteBranch, setDeleteBranch] = useState(false);
  const merge = useMerge(pull, () => showToast(t('merge.branchKept', { branch: pull.headRef })));
  const update = useUpdateBranch(pull);
  const block = useWriteBlock(pull.hostId) ?? (showNewCommits && t('pull.showNewCommitsFirst'));

  const allowed = rules?.methods ?? MERGE_METHODS;
  const method = allowed.includes(chosen) ? chosen : (allowed[0] ?? chosen);
  const takesMessage = method !== 'rebase';
  const obstacle = whyNotMergeable(pull);
  const isMerged = pull.state === 'merged';
  const failure = isMerged ? null : (merge.failure ?? update.failure);

  async function confirm() {
    if (await withHaptics(merge.send({ method, message: takesMessage ? message.trim() : '', deleteBranch })))
      onClose();
  }

  // A merge whose answer was lost turns out to have arrived when the pull request is read again.
  if (isMerged) return null;

  const footer = (
    <>
      {failure && <FailureNotice failure={failure} webUrl={pull.webUrl} />}
      <Button
        tone="merge"
        icon={GitMerge}
        label={t('merge.confirm')}
        isBusy={merge.isSending}
        disabledReason={block ?? (obstacle && t(`merge.blockers.${obstacle}`))}
        onPress={confirm}
      />
    </>
  );

  return (
    <Sheet
      title={t('merge.title', { number: pull.number, base: pull.baseRef })}
      onClose={onClose}
      footer={footer}
    >
      {showNewCommits ? (
        <NewCommitsNotice
          onShow={() => {
            showNewCommits();
            onClose();
          }}
        />
      ) : (
        <>
          <MergeStanding pull={pull} rules={rules} />
          {rules && rules.behind !== 'no' && (
            <Button
              isSmall
              label={t('merge.updateBranch')}
              isBusy={update.isSending}
              disabledReason={block}
              onPress={() => update.send(pull.headSha)}
            />
          )}
        </>
      )}
      <Segmented
        label={t('merge.method')}
        options={MERGE_METHODS.map((value) => ({
          value,
          label: t(`merge.methods.${value}`),
          disabledReason: allowed.includes(value) ? null : t('merge.methodForbidden'),
        }))}
        value={method}
        onChange={setChosen}
      />
      <Text size="detail" color="muted">
        {method === 'squash' && rules?.commitCount
          ? t('merge.squashCount', { count: rules.commitCount, base: pull.baseRef })
          : t(`merge.effects.${method}`, { base: pull.baseRef })}
      </Text>
      {takesMessage && (
        <Field
          multiline
          label={t('merge.message')}
          placeholder={t('merge.messageHint')}
          value={message}
          onChangeText={setMessage}
        />
      )}
      {!pull.isFromFork && (
        <Checkbox
          label={t('merge.deleteBranch', { branch: pull.headRef })}
          value={deleteBranch}
          onChange={setDeleteBranch}
        />
      )}
    </Sheet>
  );
}
