import { useIsFocused } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CiDot } from '@/components/ui/ci-dot';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useIsCramped } from '@/components/ui/use-is-cramped';
import { useInstantChoice } from '@/components/ui/use-instant-choice';
import { ciStateOf } from '@/lib/model/check';
import type { PullRequest } from '@/lib/model/pull';
import { useCan } from '@/lib/queries/host-state';
import { useChecks } from '@/lib/queries/pull-reads';
import { BAR_TEXT_SCALE } from '@/lib/theme/type';

const SUB_TABS = ['conversation', 'files', 'checks'] as const;
export type SubTab = (typeof SUB_TABS)[number];

interface Props {
  pull: PullRequest;
  value: SubTab;
  onChange(tab: SubTab): void;
}

export function SubTabs({ pull, ...choice }: Props) {
  const { t } = useTranslation();
  const isCramped = useIsCramped();
  const [value, onChange] = useInstantChoice(choice.value, choice.onChange);
  const { readUnasked } = useCan(pull.hostId);
  const checks = useChecks(pull, { poll: useIsFocused() && readUnasked }).data?.checks;
  const ci = checks ? ciStateOf(checks) : 'unknown';
  const spokenExtra = { conversation: null, files: pull.changedFiles, checks: t(`common.ci.${ci}`) };

  return (
    <View className="border-b border-line">
      <View role="tablist" className="w-full max-w-prose flex-row self-center px-2">
        {SUB_TABS.map((tab) => (
          <Touchable
            key={tab}
            role="tab"
            aria-selected={tab === value}
            label={[t(`pull.tabs.${tab}`), spokenExtra[tab]].filter(Boolean).join(', ')}
            onPress={() => onChange(tab)}
            className={`min-h-11 shrink grow flex-row items-center justify-center gap-1.5 border-b-2 px-1 ${tab === value ? 'border-accent' : 'border-transparent'}`}
          >
            <Text
              face={tab === value ? 'semibold' : 'medium'}
              color={tab === value ? 'ink' : 'muted'}
              numberOfLines={1}
              maxFontSizeMultiplier={BAR_TEXT_SCALE}
              className="shrink"
            >
              {t(`pull.tabs.${tab}`)}
            </Text>
            {tab === 'files' && pull.changedFiles !== null && !isCramped && (
              <Text
                size="caption"
                color="muted"
                maxFontSizeMultiplier={BAR_TEXT_SCALE}
                className="overflow-hidden rounded-tag bg-sunken px-1.5 py-0.5"
              >
                {pull.changedFiles}
              </Text>
            )}
            {tab === 'checks' && <CiDot state={ci} />}
          </Touchable>
        ))}
      </View>
    </View>
  );
}

interface PanelProps {
  isShown: boolean;
  /** Mounts it ahead of the tap. */
  isExpected?: boolean;
  children: ReactNode;
}

/** Mounts on first showing, then stays laid out while hidden, so that its list keeps its place. */
export function TabPanel({ isShown, isExpected, children }: PanelProps) {
  const [wasShown, setShown] = useState(isShown);
  if (isShown && !wasShown) setShown(true);
  if (!wasShown && !isExpected) return null;
  return (
    <View
      role="tabpanel"
      aria-hidden={!isShown}
      className={`absolute inset-0 ${isShown ? '' : 'pointer-events-none invisible'}`}
    >
      {children}
    </View>
  );
}
