import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { APP_DOMAIN } from '@/lib/device/app-domain';
import { findHost } from '@/lib/links/match';
import { parsePullLink, parseRepo } from '@/lib/links/parse';
import { repoName } from '@/lib/model/host';
import { hostAt, useBrowsableHosts } from '@/lib/queries/browse';
import { useRuntime } from '@/lib/queries/runtime';
import { hostById } from '@/lib/storage/hosts';
import type { HostedRepo } from '@/lib/storage/recent-repos';

export const OTHER_HOST = 'other';

/** A URL, a clone address or `host.example/owner/repo`, as opposed to `owner/repo`. */
const NAMES_A_HOST = /:|^\s*[^/]+\.[^/]+\/[^/]+\/[^/\s]/;

export type RepoFormState = ReturnType<typeof useRepoForm>;

export function useRepoForm(onShow: (repo: HostedRepo | null) => void) {
  const runtime = useRuntime();
  const hosts = useBrowsableHosts();
  const [values, setValues] = useState({ hostId: '', address: '', typed: '' });
  // A guest that has been saved since it was chosen is found again by its address.
  const chosen =
    hosts.find(({ id }) => id === values.hostId) ??
    hosts.find(({ baseUrl }) => baseUrl === hostById(values.hostId)?.baseUrl);
  const hostId = values.hostId === OTHER_HOST ? OTHER_HOST : ((chosen ?? hosts[0])?.id ?? OTHER_HOST);

  function show(repo: HostedRepo) {
    const address = hostById(repo.hostId)?.baseUrl ?? '';
    const isListed = hosts.some(({ baseUrl }) => baseUrl === address);
    setValues({
      hostId: isListed ? repo.hostId : OTHER_HOST,
      address: isListed ? '' : address,
      typed: repoName(repo),
    });
    onShow(repo);
  }

  const submission = useMutation({
    async mutationFn(): Promise<'repoInvalid' | 'noServer' | null> {
      const { typed, address } = values;
      const link = parsePullLink(typed, APP_DOMAIN);
      const named = link ?? parseRepo(typed);
      if (!named) return 'repoInvalid';

      const find = (at: string) => hostAt(runtime, at, hosts);
      let host;
      if (link)
        host = findHost(hosts, link.host) ?? (await find(/^\s*http:/i.test(typed) ? typed : link.host));
      else if (NAMES_A_HOST.test(typed)) host = await find(typed);
      else host = hostId === OTHER_HOST ? await find(address) : hostById(hostId);
      if (!host) return 'noServer';

      Keyboard.dismiss();
      const repo = { hostId: host.id, owner: named.owner, repo: named.repo };
      if (link) router.push({ pathname: '/pull', params: { ...repo, number: link.number } });
      else show(repo);
      return null;
    },
  });

  return {
    ...values,
    hosts,
    hostId,
    show,
    problem: submission.data ?? null,
    isBusy: submission.isPending,
    submit: () => submission.mutate(),
    change(changes: Partial<typeof values>) {
      setValues({ ...values, ...changes });
      submission.reset();
      onShow(null);
    },
  };
}
