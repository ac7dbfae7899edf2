import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import ChevronsDownUp from 'lucide-react-native/icons/chevrons-down-up';
import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import Clock from 'lucide-react-native/icons/clock';
import ExternalLink from 'lucide-react-native/icons/external-link';
import { useTranslation } from 'react-i18next';
import { openInBrowser } from '@/components/ui/failure';
import { Row, SwitchRow } from '@/components/ui/row';
import { Sheet } from '@/components/ui/sheet';
import type { LogPlace } from './use-log-place';

interface Props {
  place: LogPlace;
  webUrl: string | null;
  showsTime: boolean;
  onShowsTime(showsTime: boolean): void;
  onClose(): void;
}

export function LogOptionsSheet({ place, webUrl, showsTime, onShowsTime, onClose }: Props) {
  const { t } = useTranslation();
  const closing = (act: () => void) => () => {
    act();
    onClose();
  };
  return (
    <Sheet layout="menu" title={t('log.options')} onClose={onClose}>
      <SwitchRow
        icon={Clock}
        label={t('log.timestamps')}
        detail={t('log.timestampsDetail')}
        value={showsTime}
        onChange={closing(() => onShowsTime(!showsTime))}
      />
      <Row icon={ChevronsUpDown} label={t('log.unfoldAll')} onPress={closing(() => place.setAllOpen(true))} />
      <Row icon={ChevronsDownUp} label={t('log.foldAll')} onPress={closing(() => place.setAllOpen(false))} />
      <Row icon={ArrowDownToLine} label={t('log.jumpToEnd')} onPress={closing(() => place.goToEdge('end'))} />
      {webUrl ? (
        <Row
          icon={ExternalLink}
          label={t('common.openInBrowser')}
          onPress={closing(() => openInBrowser(webUrl))}
        />
      ) : null}
    </Sheet>
  );
}
