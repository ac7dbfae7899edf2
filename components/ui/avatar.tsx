import { Image } from 'expo-image';
import { memo, useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Person } from '@/lib/model/person';
import { useConnection } from '@/lib/queries/host-state';
import { Text } from './text';

/** The initial shows until the picture loads, and stays when the picture is on a third party's server. */
export const Avatar = memo(function Avatar({ person, hostId }: { person: Person; hostId: string }) {
  const connection = useConnection(hostId);
  // An image view is the dearest part of a row, so it follows the row's first draw.
  const isDrawn = useDeferredValue(true, false);
  const uri = isDrawn && person.avatarUrl && connection?.client().ownImageUrl(person.avatarUrl);
  return (
    <View
      aria-hidden
      className="h-[22px] w-[22px] items-center justify-center overflow-hidden rounded-full bg-accent-soft"
    >
      <Text size="caption" face="semibold" color="accent" allowFontScaling={false}>
        {person.login.charAt(0).toUpperCase()}
      </Text>
      {uri ? (
        <Image
          source={{ uri }}
          recyclingKey={uri}
          cachePolicy="memory"
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
});
