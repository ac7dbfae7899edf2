import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '@/components/ui/avatar';
import { Tag } from '@/components/ui/tag';
import { Text } from '@/components/ui/text';
import { isSameLogin, type Person } from '@/lib/model/person';
import { useHost } from '@/lib/storage/hosts';

interface Props {
  hostId: string;
  author: Person;
  when: string;
  /** Tags that follow the name. */
  children?: ReactNode;
}

export function Byline({ hostId, author, when, children }: Props) {
  const { t } = useTranslation();
  const isMe = isSameLogin(author.login, useHost(hostId)?.login ?? null);
  return (
    <View className="shrink grow flex-row flex-wrap items-center gap-x-2 gap-y-1">
      <Avatar person={author} hostId={hostId} />
      <Text size="detail" face="semibold" numberOfLines={1} className="max-w-[80%]">
        {isMe ? t('common.you') : author.login.replace(/\[bot\]$/, '')}
      </Text>
      {author.isBot && <Tag label={t('conversation.bot')} />}
      {children}
      <Text size="detail" color="muted">
        {when}
      </Text>
    </View>
  );
}
