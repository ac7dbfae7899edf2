import Check from 'lucide-react-native/icons/check';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import X from 'lucide-react-native/icons/x';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { CiState } from '@/lib/model/check';
import { Icon } from './icon';

const LOOKS = {
  success: { box: 'bg-success', icon: Check },
  failure: { box: 'bg-danger', icon: X },
  pending: { box: 'bg-pending-dot', icon: Ellipsis },
  none: { box: 'border-2 border-muted', icon: null },
  unknown: { box: 'bg-sunken', icon: null },
};

export const CiDot = memo(function CiDot({ state, label }: { state: CiState | 'unknown'; label?: string }) {
  const { t } = useTranslation();
  const { box, icon } = LOOKS[state];
  return (
    <View
      accessible
      role="img"
      aria-label={label ?? t(`common.ci.${state}`)}
      className={`h-4 w-4 items-center justify-center rounded-full ${box}`}
    >
      {icon && <Icon icon={icon} color="on-accent" size={11} strokeWidth={3.5} />}
    </View>
  );
});
