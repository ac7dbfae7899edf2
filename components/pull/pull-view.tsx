import { useIsFocused } from 'expo-router';
import { memo, useCallback, useState, type ReactNode } from 'react';
import { Keyboard, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ChecksTab } from '@/components/checks/checks-tab';
import { ConversationTab } from '@/components/conversation/conversation-tab';
import { FilesTab } from '@/components/diff/files-tab';
import { useIsTyping } from '@/components/ui/screen';
import { TitleBar } from '@/components/ui/title-bar';
import type { DiffTarget } from '@/lib/model/diff';
import { pullName } from '@/lib/model/pull';
import { useCan } from '@/lib/queries/host-state';
import { useHeadStart } from '@/lib/queries/pull-reads';
import { usePrefetchFiles, type ShownPull } from '@/lib/queries/shown-pull';
import { NextButton } from './next-button';
import { PullActions } from './pull-actions';
import { PullHeader } from './pull-header';
import { PullMenu } from './pull-menu';
import { SubTabs, TabPanel, type SubTab } from './sub-tabs';

/** Below this height at the ordinary text size, the header would leave the thread too little room. */
const LEAST_HEIGHT_FOR_HEADER = 540;

const Conversation = memo(ConversationTab);
const Files = memo(FilesTab);
const Checks = memo(ChecksTab);
const Menu = memo(PullMenu);
const Header = memo(PullHeader);
const Actions = memo(PullActions);

interface Props extends ShownPull {
  hostName?: string;
  /** Banners, drawn under the tabs. */
  children: ReactNode;
}

export function PullView({ pull, hostName, showNewCommits, children }: Props) {
  const [tab, setTab] = useState<SubTab>('conversation');
  const [target, setTarget] = useState<DiffTarget | null>(null);
  const [hasReviewed, setReviewed] = useState(false);
  const { write } = useCan(pull.hostId);
  const isFocused = useIsFocused();
  const isTyping = useIsTyping();
  const { height, fontScale } = useWindowDimensions();
  const { bottom } = useSafeAreaInsets();
  const headStart = useHeadStart();
  const hasFiles = usePrefetchFiles(pull);

  const noteReviewed = useCallback(() => setReviewed(true), []);
  const openDiff = useCallback((diffTarget: DiffTarget) => {
    setTarget({ ...diffTarget });
    setTab('files');
  }, []);

  const hasHeader = tab === 'conversation' && !isTyping && height / fontScale >= LEAST_HEIGHT_FOR_HEADER;
  return (
    <>
      <TitleBar
        title={hasHeader ? pullName(pull) : pull.title}
        subtitle={hasHeader ? hostName : pullName(pull)}
      >
        {hasReviewed && pull.state === 'open' && <NextButton pull={pull} tone="link" />}
        <Menu pull={pull} />
      </TitleBar>
      {hasHeader && <Header pull={pull} titleLines={3} />}
      <SubTabs
        pull={pull}
        value={tab}
        onChange={(chosen) => {
          Keyboard.dismiss();
          if (chosen === 'files') headStart.files(pull);
          setTab(chosen);
        }}
      />
      {children}
      <View className="flex-1">
        <TabPanel isShown={tab === 'conversation'}>
          <Conversation pull={pull} onOpenDiff={openDiff} />
        </TabPanel>
        <TabPanel isShown={tab === 'files'} isExpected={hasFiles}>
          <Files pull={pull} target={target} />
        </TabPanel>
        <TabPanel isShown={tab === 'checks'}>
          <Checks pull={pull} isVisible={tab === 'checks' && isFocused} />
        </TabPanel>
      </View>
      {!write && <View className="bg-surface" style={{ height: bottom }} />}
      {write && (
        <Actions pull={pull} showNewCommits={showNewCommits} hasBar={!isTyping} onReviewed={noteReviewed} />
      )}
    </>
  );
}
