import type { TFunction } from 'i18next';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { StepFold } from '@/lib/logs/document';
import { BAR_TEXT_SCALE } from '@/lib/theme/type';

const nameOf = ({ name, firstLine }: StepFold, t: TFunction) =>
  name ?? t(firstLine === 0 ? 'log.setUp' : 'log.complete');

interface Props {
  step: StepFold;
  isOpen: boolean;
  onPress(step: StepFold): void;
  className?: string;
}

export function StepRow({ step, isOpen, onPress, className = 'border-t border-line' }: Props) {
  const name = nameOf(step, useTranslation().t);
  const color = isOpen ? 'ink' : 'muted';
  return (
    <Touchable
      label={name}
      aria-expanded={isOpen}
      onPress={() => onPress(step)}
      className={`min-h-11 flex-row items-center gap-2 px-4 ${className}`}
    >
      <Icon icon={isOpen ? ChevronDown : ChevronRight} color={color} size={16} />
      <Text
        size="detail"
        face={isOpen ? 'semibold' : 'regular'}
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={BAR_TEXT_SCALE}
        className="flex-1"
      >
        {name}
      </Text>
    </Touchable>
  );
}
