import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Markdown } from '@/components/markdown/markdown';
import { Input, type InputProps } from '@/components/ui/input';
import { Segmented } from '@/components/ui/segmented';
import { Text } from '@/components/ui/text';
import type { PullRef } from '@/lib/model/pull';

const MODES = ['write', 'preview'] as const;

/** What a sheet draws around the box: its title, the mode switch and a row of buttons. */
const SHEET_CHROME = 204;
const SHORTEST = 44;
const TALLEST = 168;

interface Props {
  value: string;
  onChangeText(text: string): void;
  pull: PullRef;
  label: string;
  placeholder?: string;
  autoFocus?: boolean;
  /** The lines that a suggestion would replace, and the file that they are in. */
  suggestionBase?: string[];
  path?: string;
  /** Buttons that sit beside the mode switch. */
  tools?: ReactNode;
}

/** The box scrolls its own text rather than growing, which is what keeps the caret above the keyboard. */
function useBoxHeight(): number {
  const keyboard = useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));
  const room = useWindowDimensions().height - useSafeAreaInsets().top - keyboard - SHEET_CHROME;
  return Math.min(Math.max(room, SHORTEST), TALLEST);
}

/** Takes the focus with the caret after a restored draft, and then leaves the caret to the system. */
function TextBox(props: InputProps & { value: string }) {
  const end = props.value.length;
  const [caret, setCaret] = useState(props.autoFocus ? { start: end, end } : undefined);
  return <Input multiline selection={caret} onFocus={() => setCaret(undefined)} {...props} />;
}

export function MarkdownEditor({ pull, suggestionBase, path, tools, autoFocus, ...input }: Props) {
  const { t } = useTranslation();
  const [mode, setMode] = useState<(typeof MODES)[number]>();
  const height = useBoxHeight();
  return (
    <View className="gap-2">
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <Segmented
            role="tab"
            label={t('conversation.editor.mode')}
            options={MODES.map((value) => ({ value, label: t(`conversation.editor.${value}`) }))}
            value={mode ?? 'write'}
            onChange={setMode}
          />
        </View>
        {tools}
      </View>
      <View className={`rounded-control border border-line ${mode === 'preview' ? '' : 'bg-canvas'}`}>
        {mode === 'preview' ? (
          <View className="px-3 py-2.5" style={{ minHeight: height }}>
            {input.value.trim() ? (
              <Markdown source={input.value} pull={pull} suggestionBase={suggestionBase} path={path} />
            ) : (
              <Text color="muted">{t('conversation.editor.nothingToPreview')}</Text>
            )}
          </View>
        ) : (
          <TextBox
            {...input}
            autoFocus={autoFocus || mode === 'write'}
            style={{ height, paddingHorizontal: 12, paddingTop: 10, paddingBottom: 10 }}
          />
        )}
      </View>
    </View>
  );
}
