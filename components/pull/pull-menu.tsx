import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import ExternalLink from 'lucide-react-native/icons/external-link';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import ShareIcon from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Share, View } from 'react-native';
import { openInBrowser } from '@/components/ui/failure';
import { IconButton } from '@/components/ui/icon-button';
import { Row } from '@/components/ui/row';
import { Sheet } from '@/components/ui/sheet';
import { showToast } from '@/components/ui/toast';
import { pullName, type PullRequest } from '@/lib/model/pull';
import { useRefreshPull } from '@/lib/queries/pull-reads';
import { PullHeader } from './pull-header';

export function PullMenu({ pull }: { pull: PullRequest }) {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const refresh = useRefreshPull(pull);
  const close = () => setOpen(false);

  const actions = [
    { icon: RefreshCw, label: t('common.refresh'), run: () => void refresh() },
    { icon: ExternalLink, label: t('common.openInBrowser'), run: () => openInBrowser(pull.webUrl) },
    // iOS dismisses its share sheet along with the one below it, so ours waits for the answer.
    {
      icon: ShareIcon,
      label: t('pull.share'),
      run: () => Share.share({ message: pull.webUrl }).catch(() => showToast(t('pull.notShared'))),
    },
    {
      icon: Copy,
      label: t('pull.copyLink'),
      run: () => setStringAsync(pull.webUrl).then(() => showToast(t('pull.linkCopied'))),
    },
  ];

  return (
    <>
      <IconButton icon={Ellipsis} label={t('pull.more')} onPress={() => setOpen(true)} />
      {isOpen && (
        <Sheet layout="menu" title={pullName(pull)} onClose={close}>
          <View className="mb-1 border-b border-line pb-3">
            <PullHeader pull={pull} />
          </View>
          {actions.map(({ run, ...row }) => (
            <Row key={row.label} {...row} onPress={() => Promise.resolve(run()).finally(close)} />
          ))}
        </Sheet>
      )}
    </>
  );
}
