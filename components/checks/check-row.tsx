import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CiDot } from '@/components/ui/ci-dot';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useIsCramped } from '@/components/ui/use-is-cramped';
import { hasFailed, type Check } from '@/lib/model/check';
import type { PullHead } from '@/lib/queries/log-reads';
import { dotOf, durationOf, nameOf, stateOf } from './describe-check';
import { useOpenLog } from './use-open-log';

export interface CheckProps {
  pull: PullHead;
  check: Check;
  /** When the check was read, in epoch milliseconds. */
  readAt: number;
}

/** A line of the list, or the title of a failed check's card. */
export function CheckRow({ pull, check, readAt }: CheckProps) {
  const { t } = useTranslation();
  const isCramped = useIsCramped();
  const openLog = useOpenLog(pull, check);
  const isTitle = hasFailed(check);
  const state = stateOf(check, t);
  const duration = durationOf(check, readAt, t);
  return (
    <Touchable
      label={[nameOf(check), duration, state].filter(Boolean).join(', ')}
      onPress={openLog}
      className={`flex-row items-center gap-2.5 py-2 ${isTitle ? 'min-h-11 px-3' : 'min-h-[52px] border-b border-line bg-surface px-4'}`}
    >
      <CiDot state={dotOf(check)} label={state} />
      <View className={`flex-1 ${isCramped ? '' : 'flex-row items-center justify-between gap-2.5'}`}>
        <Text face={isTitle ? 'semibold' : 'regular'} className="shrink">
          {nameOf(check)}
        </Text>
        <Text size="detail" color="muted">
          {duration ?? state}
        </Text>
      </View>
      {!isTitle && <Icon icon={ChevronRight} color="muted" size={18} />}
    </Touchable>
  );
}
