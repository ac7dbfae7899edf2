import Info from 'lucide-react-native/icons/info';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import MessageSquareWarning from 'lucide-react-native/icons/message-square-warning';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Blocks, type BlockProps } from './portioned';

const ALERTS = {
  note: { icon: Info, color: 'accent', border: 'border-accent' },
  tip: { icon: Lightbulb, color: 'success', border: 'border-success' },
  important: { icon: MessageSquareWarning, color: 'merged', border: 'border-merged' },
  warning: { icon: TriangleAlert, color: 'pending', border: 'border-pending-dot' },
  caution: { icon: OctagonAlert, color: 'danger', border: 'border-danger' },
} as const;

export function Quote(props: BlockProps<'quote'>) {
  const { t } = useTranslation();
  const { alert } = props.node;
  return (
    <View className={`gap-1 border-l-[3px] py-0.5 pl-2.5 ${alert ? ALERTS[alert].border : 'border-line'}`}>
      {alert && (
        <View className="flex-row items-center gap-1.5">
          <Icon icon={ALERTS[alert].icon} color={ALERTS[alert].color} size={16} />
          <Text face="semibold" color={ALERTS[alert].color} className="shrink">
            {t(`markdown.alert.${alert}`)}
          </Text>
        </View>
      )}
      <Blocks {...props} />
    </View>
  );
}
