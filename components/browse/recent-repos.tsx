import Clock from 'lucide-react-native/icons/clock';
import Compass from 'lucide-react-native/icons/compass';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { Row } from '@/components/ui/row';
import { Section } from '@/components/ui/section';
import { repoName } from '@/lib/model/host';
import { hostById } from '@/lib/storage/hosts';
import { hostedRepoKey, useRecentRepos, type HostedRepo } from '@/lib/storage/recent-repos';

export function RecentRepos({ onChoose }: { onChoose(repo: HostedRepo): void }) {
  const { t } = useTranslation();
  const recent = useRecentRepos();
  if (recent.length === 0)
    return <EmptyState icon={Compass} title={t('browse.intro')} detail={t('browse.introDetail')} />;
  return (
    <View className="p-4">
      <Section title={t('browse.recent')}>
        <Card>
          {recent.map((repo) => (
            <Row
              key={hostedRepoKey(repo)}
              icon={Clock}
              label={repoName(repo)}
              detail={hostById(repo.hostId)?.displayName}
              onPress={() => onChoose(repo)}
            />
          ))}
        </Card>
      </Section>
    </View>
  );
}
