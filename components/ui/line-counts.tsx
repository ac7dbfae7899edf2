import { memo } from 'react';
import { Text } from './text';

export const LineCounts = memo(function LineCounts({
  additions,
  deletions,
}: {
  additions: number;
  deletions: number;
}) {
  return (
    <Text size="code" color="success">
      {`+${additions} `}
      <Text size="code" color="danger">{`-${deletions}`}</Text>
    </Text>
  );
});
