import { setStringAsync } from 'expo-clipboard';
import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import Copy from 'lucide-react-native/icons/copy';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import TextWrap from 'lucide-react-native/icons/text-wrap';
import { useTranslation } from 'react-i18next';
import { BarButton } from '@/components/ui/bar-button';
import { BottomBar } from '@/components/ui/bottom-bar';
import { showToast } from '@/components/ui/toast';
import { rawLineOf, type LogDocument } from '@/lib/logs/document';
import { styleLine, textOf } from '@/lib/logs/styled-line';
import { PLACES, type LogPlace } from './use-log-place';

interface Props {
  log: LogDocument;
  place: LogPlace;
  wraps: boolean;
  onWraps(wraps: boolean): void;
}

export function LogToolbar({ log, place, wraps, onWraps }: Props) {
  const { t } = useTranslation();

  async function copy(line: number) {
    const isCopied = await setStringAsync(textOf(styleLine(rawLineOf(log, line)).runs)).catch(() => false);
    showToast(isCopied ? t('log.copied', { line: line + 1 }) : t('log.copyFailed'));
  }

  return (
    <BottomBar>
      <BarButton icon={ArrowUpToLine} label={t('log.jumpToTop')} onPress={() => place.goToEdge('top')} />
      <BarButton
        icon={LocateFixed}
        label={t('log.failure')}
        isActive={log.failureLine !== null && place.selected === log.failureLine}
        disabledReason={log.failureLine === null ? t('log.noFailure') : null}
        onPress={() => place.goToLine(log.failureLine ?? 0, PLACES.low)}
      />
      <BarButton
        icon={TextWrap}
        label={t('log.wrap')}
        role="switch"
        aria-checked={wraps}
        isActive={wraps}
        onPress={() => onWraps(!wraps)}
      />
      <BarButton
        icon={Copy}
        label={t('log.copyLine')}
        disabledReason={place.selected === null ? t('log.chooseLine') : null}
        onPress={() => copy(place.selected ?? 0)}
      />
    </BottomBar>
  );
}
