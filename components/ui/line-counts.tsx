import { memo } from 'react';
import { Text } from './text';

interface Props {
  additions: number;
  deletions: number;
}

/** The text that `LineCounts` renders, for the accessible name of the row that contains it. */
export const formatLineCounts = ({ additions, deletions }: Props): string => `+${additions} -${deletions}`;

export const LineCounts = memo(function LineCounts({ additions, deletions }: Props) {
  return (
    <Text size="code" color="success">
      {`+${additions} `}
      <Text size="code" color="danger">{`-${deletions}`}</Text>
    </Text>
  );
});
