import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BAR_TEXT_SCALE } from '@/lib/theme/type';
import { Icon } from './icon';
import { IconButton } from './icon-button';
import { Input, VERBATIM, type InputProps } from './input';

/** `className` places the box. */
export function SearchBox({ className = '', ...props }: InputProps) {
  const { t } = useTranslation();
  return (
    <View className={`flex-row items-center rounded-control border border-line bg-surface pl-3 ${className}`}>
      <Icon icon={Search} color="muted" size={18} />
      <Input
        {...VERBATIM}
        enterKeyHint="search"
        placeholder={props.label}
        maxFontSizeMultiplier={BAR_TEXT_SCALE}
        {...props}
        className="min-h-11 min-w-0 flex-1 px-2"
      />
      {props.value ? (
        <IconButton
          icon={X}
          color="muted"
          label={t('common.clearSearch')}
          onPress={() => props.onChangeText?.('')}
        />
      ) : null}
    </View>
  );
}
