import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useStore } from 'zustand';
import { Screen } from '@/components/ui/screen';
import { LargeTitle } from '@/components/ui/title-bar';
import { wipeCount } from '@/lib/queries/host-admin';
import { useHost } from '@/lib/storage/hosts';
import { hostedRepoKey, type HostedRepo } from '@/lib/storage/recent-repos';
import { RecentRepos } from './recent-repos';
import { RepoForm } from './repo-form';
import { RepoPulls } from './repo-pulls';
import { useRepoForm } from './use-repo-form';

function RepoBrowser() {
  const { t } = useTranslation();
  const [repo, setRepo] = useState<HostedRepo | null>(null);
  const host = useHost(repo?.hostId ?? '');
  const form = useRepoForm(setRepo);
  const isListing = repo && host;

  return (
    <Screen>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        className={isListing ? 'max-h-[60%] shrink-0 grow-0' : 'max-h-full grow'}
      >
        <View className="w-full max-w-prose self-center">
          <LargeTitle title={t('browse.title')} />
          <RepoForm form={form} />
          {!isListing && <RecentRepos onChoose={form.show} />}
        </View>
      </ScrollView>
      {isListing && <RepoPulls key={hostedRepoKey(repo)} host={host} repo={repo} />}
    </Screen>
  );
}

export function BrowseScreen() {
  return <RepoBrowser key={useStore(wipeCount)} />;
}
