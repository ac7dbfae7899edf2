import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Columns from 'lucide-react-native/icons/columns-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '@/components/ui/chip';
import { ChoiceRow, SwitchRow } from '@/components/ui/row';
import { Sheet } from '@/components/ui/sheet';
import { diffSplitSetting, diffWrapSetting } from '@/lib/storage/diff-settings';
import { useCodeWidth } from './use-code-width';
import type { ViewOptions } from './use-diff-rows';
import type { Scope } from './use-scope';

interface Props extends ViewOptions {
  scope: Scope;
  onHideWhitespace(hides: boolean): void;
}

export function ViewMenu({ scope, wraps, isSplit, hidesWhitespace, onHideWhitespace }: Props) {
  const { t } = useTranslation();
  const { fitsSplit } = useCodeWidth();
  const [isOpen, setOpen] = useState(false);
  const narrow = (isNarrowed: boolean) => () => {
    scope.setNarrowed(isNarrowed);
    setOpen(false);
  };
  const name = t(scope.isNarrowed ? 'diff.view.sinceShort' : 'diff.view.all');
  return (
    <>
      {fitsSplit && (
        <Chip
          role="switch"
          aria-checked={isSplit}
          icon={Columns}
          label={t('diff.view.split')}
          isActive={isSplit}
          onPress={() => diffSplitSetting.set(!isSplit)}
        />
      )}
      <Chip
        placement="max-w-[50%]"
        label={t('diff.view.open', { scope: name })}
        text={name}
        endIcon={ChevronDown}
        isActive={scope.isNarrowed || hidesWhitespace}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Sheet layout="menu" title={t('diff.view.title')} onClose={() => setOpen(false)}>
          <View role="radiogroup" className="border-b border-line">
            <ChoiceRow label={t('diff.view.all')} isChosen={!scope.isNarrowed} onPress={narrow(false)} />
            <ChoiceRow
              label={t('diff.view.since')}
              isChosen={scope.isNarrowed}
              disabledReason={scope.hasReviewed ? null : t('diff.view.notReviewed')}
              onPress={narrow(true)}
            />
          </View>
          <SwitchRow
            label={t('diff.view.hideWhitespace')}
            value={hidesWhitespace}
            onChange={onHideWhitespace}
          />
          {!isSplit && <SwitchRow label={t('diff.view.wrap')} value={wraps} onChange={diffWrapSetting.set} />}
          {!fitsSplit && (
            <SwitchRow
              label={t('diff.view.split')}
              value={false}
              disabledReason={t('diff.view.splitNeedsWidth')}
              onChange={diffSplitSetting.set}
            />
          )}
        </Sheet>
      )}
    </>
  );
}
