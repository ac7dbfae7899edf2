import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { textOfSpans } from '@/lib/markdown/tree';
import { Spans } from './paragraph';
import { Blocks, type BlockProps } from './portioned';
import { useScope } from './scope';
import { useTaps } from './use-taps';

export function Details(props: BlockProps<'details'>) {
  const { t } = useTranslation();
  const { node } = props;
  const [taps, toggle] = useTaps(`${useScope().id}/details${node.key}`);
  const isOpen = taps % 2 === 0 ? node.isOpen : !node.isOpen;
  const summary = node.summary.length > 0 ? node.summary : [{ text: t('markdown.details'), marks: [] }];
  return (
    <View className={isOpen ? '-mt-1' : '-my-1'}>
      <Touchable
        label={textOfSpans(summary)}
        aria-expanded={isOpen}
        onPress={toggle}
        className="min-h-11 flex-row items-center gap-1.5 py-1"
      >
        <Icon icon={isOpen ? ChevronDown : ChevronRight} color="muted" size={16} />
        <Text face="medium" className="flex-1">
          <Spans spans={summary} />
        </Text>
      </Touchable>
      {isOpen && <Blocks {...props} className="pl-2" />}
    </View>
  );
}
