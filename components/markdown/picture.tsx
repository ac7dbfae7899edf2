import ImageIcon from 'lucide-react-native/icons/image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Spinner } from '@/components/ui/spinner';
import { isEmbeddedImage } from '@/lib/markdown/site';
import type { BlockOf } from '@/lib/markdown/tree';
import { useConnection } from '@/lib/queries/host-state';
import { useSignedImageUrl } from '@/lib/queries/markdown';
import { PictureFrame, PictureNote } from './picture-frame';
import { Blocks, type BlockProps } from './portioned';
import { useScope } from './scope';
import { useTaps } from './use-taps';

interface Props {
  node: BlockOf<'picture'>;
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 4 },
  left: { justifyContent: 'flex-start' },
  center: { justifyContent: 'center' },
  right: { justifyContent: 'flex-end' },
});

export function Strip(props: BlockProps<'strip'>) {
  return <Blocks {...props} style={[styles.strip, styles[props.node.align]]} />;
}

function FailedPicture({ node, name }: Props & { name: string }) {
  const { t } = useTranslation();
  const { openLink } = useScope();
  return (
    <PictureNote
      icon={ImageOff}
      name={name}
      note={t('markdown.imageFailed')}
      label={t('markdown.imageFailedLabel', { name })}
      onPress={() => openLink(node.link ?? { url: node.url })}
    />
  );
}

/** An attachment of a private repository, which the host gives only to a signed address. */
function SignedPicture(props: Props & { name: string }) {
  const { data: uri, isPending } = useSignedImageUrl(useScope().pull, props.node.url);
  const [failedUri, setFailedUri] = useState<string>();
  if (isPending) return <Spinner />;
  if (!uri || uri === failedUri) return <FailedPicture {...props} />;
  return <PictureFrame {...props} uri={uri} onError={() => setFailedUri(uri)} />;
}

/** Loading a picture tells its server who is reading, so a third party's waits for a tap. */
export function Picture({ node }: Props) {
  const { t } = useTranslation();
  const { id, pull } = useScope();
  const connection = useConnection(pull.hostId);
  const [failedUrl, setFailedUrl] = useState<string>();
  const { url } = node;
  const server = isEmbeddedImage(url) ? null : new URL(url).host;
  const [taps, allowServer] = useTaps(`${id}/images/${server}`);
  const ownUrl = server && connection?.client().ownImageUrl(url);
  const name = node.alt || t('markdown.image');

  if (server && !ownUrl && taps === 0) {
    return (
      <PictureNote
        icon={ImageIcon}
        name={name}
        note={t('markdown.loadImage', { server })}
        label={t('markdown.loadImageLabel', { name, server })}
        onPress={allowServer}
      />
    );
  }
  if (failedUrl === url)
    return ownUrl ? <SignedPicture node={node} name={name} /> : <FailedPicture node={node} name={name} />;
  return (
    <PictureFrame key={url} node={node} name={name} uri={ownUrl || url} onError={() => setFailedUrl(url)} />
  );
}
