import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { Button } from '@/components/ui/button';
import { FailureBanner } from '@/components/ui/failure';
import { linesIn, rangeOf } from '@/lib/diff/anchor';
import type { Section } from '@/lib/diff/context';
import { withNotes, type LineRow, type Row } from '@/lib/diff/rows';
import { columnsOf, MAX_DRAWN_LENGTH, withoutCr } from '@/lib/diff/spans';
import type { FileDiff, LineRange } from '@/lib/model/diff';
import type { ShownFile } from '@/lib/queries/diff-reads';
import { CodeLine, gutterOf, LineTail, type LineKit } from './code-line';
import { useCodeStyles } from './code-styles';
import { DiffList } from './diff-list';
import { GapRow } from './gap-row';
import { NoteRow, type FileNote } from './notes';
import { SelectionBar } from './selection-bar';
import { useDiffRows, type ViewOptions } from './use-diff-rows';
import { useFileComments } from './use-file-comments';
import { useSelection } from './use-selection';
import { factsOf } from './wording';

export interface FileProps extends ShownFile, ViewOptions {
  target: LineRange | null;
}

function numbersOf({ status, previousPath }: FileDiff): LineKit['numbers'] {
  if (status === 'removed') return ['oldNumber'];
  return status === 'added' && !previousPath ? ['newNumber'] : ['oldNumber', 'newNumber'];
}

function measure(sections: Section[], wraps: boolean) {
  let [highest, longest] = [0, 0];
  for (const section of sections) {
    for (const { oldNumber, newNumber, text } of Array.isArray(section) ? section : []) {
      highest = Math.max(highest, oldNumber ?? 0, newNumber ?? 0);
      if (!wraps) longest = Math.max(longest, columnsOf(text));
    }
  }
  return { digits: Math.max(`${highest}`.length, 2), longest };
}

export function TextDiff(props: FileProps) {
  const { pull, file, target, hidesWhitespace } = props;
  const { t } = useTranslation();
  const styles = useCodeStyles();
  const isSplit = props.isSplit && numbersOf(file).length === 2;
  const wraps = props.wraps || isSplit;
  const code = useDiffRows(props, { wraps, isSplit, hidesWhitespace }, target);
  const { sections, hasChanges, reveal, isRevealing, openLine } = code;
  const { notes, comment, isMovingDraft } = useFileComments(props);
  const selection = useSelection(comment);

  const rows = useMemo(() => {
    const facts = factsOf(t, file);
    if (hidesWhitespace)
      facts.push(t(hasChanges ? 'diff.file.whitespaceHidden' : 'diff.file.onlyWhitespace'));
    return withNotes(code.rows, [...facts.map((fact) => ({ key: fact, point: null, fact })), ...notes]);
  }, [t, file, hidesWhitespace, hasChanges, code.rows, notes]);

  const { digits, longest } = useMemo(() => measure(sections, wraps), [sections, wraps]);
  const actions = comment && selection.actions;
  const kit = useMemo(
    () => ({ t, styles, digits, numbers: numbersOf(file), actions }),
    [t, styles, digits, file, actions],
  );
  const marked = useMemo(() => {
    if (selection.lines.length > 0 || !target) return new Set(selection.lines);
    return new Set(
      linesIn(
        sections.flatMap((lines) => (Array.isArray(lines) ? { lines } : [])),
        target,
      ),
    );
  }, [selection.lines, sections, target]);

  const renderRow = useCallback(
    (row: Row<FileNote>) => {
      const draw = (own?: LineRow, half?: 'oldNumber' | 'newNumber') =>
        own ? (
          <CodeLine row={own} kit={kit} half={half} isMarked={marked.has(own.line)} />
        ) : (
          <View style={kit.styles.half} />
        );
      switch (row.type) {
        case 'line':
          return draw(row);
        case 'pair':
          return (
            <View style={kit.styles.row.absent}>
              {draw(row.left, 'oldNumber')}
              {draw(row.right, 'newNumber')}
            </View>
          );
        case 'gap':
          return <GapRow gap={row.gap} isBusy={isRevealing(row.gap)} onReveal={reveal} />;
        case 'rest': {
          const count = withoutCr(row.line.text).length - MAX_DRAWN_LENGTH;
          return (
            <Button
              tone="link"
              isSmall
              label={kit.t('diff.line.rest', { count })}
              onPress={() => openLine(row.line)}
            />
          );
        }
        case 'note':
          return <NoteRow pull={pull} {...row} />;
        default:
          return <LineTail {...row} kit={kit} />;
      }
    },
    [kit, marked, pull, isRevealing, reveal, openLine],
  );

  const selected = rangeOf(file.path, selection.lines);
  const list = (
    <View
      collapsable={false}
      className="flex-1"
      onStartShouldSetResponderCapture={selection.finger.land}
      onTouchEnd={selection.finger.lift}
      onTouchCancel={selection.finger.lift}
    >
      <DiffList
        rows={rows}
        renderRow={renderRow}
        columns={wraps ? null : gutterOf({}, digits, kit.numbers).length + longest}
        target={target}
        layout={`${isSplit}/${hidesWhitespace}`}
      />
    </View>
  );
  return (
    <>
      {code.failure && <FailureBanner failure={code.failure} hostId={pull.hostId} onRetry={code.retry} />}
      {comment ? (
        <GestureDetector gesture={selection.longPress} touchAction="manipulation">
          {list}
        </GestureDetector>
      ) : (
        list
      )}
      {selected && (
        <SelectionBar
          range={selected}
          isMovingDraft={isMovingDraft}
          onSubmit={selection.submit}
          onClear={selection.clear}
        />
      )}
    </>
  );
}
