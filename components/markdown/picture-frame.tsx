import { Image, type ImageLoadEventData } from 'expo-image';
import { LRUCache } from 'lru-cache';
import type { LucideIcon } from 'lucide-react-native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { BlockOf } from '@/lib/markdown/tree';
import { useScope } from './scope';

interface Size {
  width: number;
  height: number;
}

const BADGE: Size = { width: 96, height: 20 };
const TALLEST = 560;
const TOUCH_TARGET = 44;

/** Lets a row that scrolls back into view take its final height at once. */
const knownSizes = new LRUCache<string, Size>({ max: 200 });

function boxOf(node: BlockOf<'picture'>, natural: Size | undefined) {
  const written = node.width && node.height ? { width: node.width, height: node.height } : BADGE;
  const shape = natural ?? written;
  const aspectRatio = shape.width / shape.height;
  const width = node.width ?? (node.height ? node.height * aspectRatio : shape.width);
  return { width: Math.min(width, TALLEST * aspectRatio), aspectRatio };
}

interface FrameProps {
  node: BlockOf<'picture'>;
  name: string;
  uri: string;
  onError(): void;
}

export function PictureFrame({ node, name, uri, onError }: FrameProps) {
  const { openLink } = useScope();
  const [natural, setNatural] = useState(() => knownSizes.get(node.url));
  const { width, aspectRatio } = boxOf(node, natural);
  const slop = Math.max(TOUCH_TARGET - width / aspectRatio, 0) / 2;

  function onLoad({ source }: ImageLoadEventData) {
    const size =
      source.width > 0 && source.height > 0 ? { width: source.width, height: source.height } : BADGE;
    knownSizes.set(node.url, size);
    setNatural(size);
  }

  return (
    <Touchable
      role="link"
      label={name}
      hitSlop={{ top: slop, bottom: slop }}
      onPress={() => openLink(node.link ?? { url: uri })}
      className={`max-w-full ${natural ? '' : 'rounded-tag bg-sunken'}`}
      style={{ width }}
    >
      <View style={{ width: '100%', aspectRatio }}>
        <Image
          source={{ uri }}
          accessibilityLabel={name}
          cachePolicy="memory"
          contentFit="contain"
          onLoad={onLoad}
          onError={onError}
          style={StyleSheet.absoluteFill}
        />
      </View>
    </Touchable>
  );
}

interface NoteProps {
  icon: LucideIcon;
  name: string;
  note: string;
  label: string;
  onPress(): void;
}

/** Stands where a picture is not shown, and says what a tap does. */
export function PictureNote({ icon, name, note, ...press }: NoteProps) {
  return (
    <Touchable
      {...press}
      className="min-h-11 max-w-full flex-row items-center gap-2 rounded-tag bg-sunken px-2.5 py-1"
    >
      <Icon icon={icon} color="muted" size={18} />
      <View className="shrink">
        <Text size="detail" face="medium">
          {name}
        </Text>
        <Text size="caption" color="accent" numberOfLines={2}>
          {note}
        </Text>
      </View>
    </Touchable>
  );
}
