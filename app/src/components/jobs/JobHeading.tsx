import type { Job } from '@lawn/domain/types/order';
import type { ReactNode } from 'react';
import { Row } from '../ui/Row';
import { Stack } from '../ui/Stack';
import { StatusChip } from '../ui/StatusChip';
import { Text } from '../ui/Text';
import { DueChip } from './DueChip';
import { StopNumber } from './StopNumber';
import { useWorkSummary } from './useWorkSummary';

type Props = { job: Job; stopNumber?: number; /** A last line. */ children?: ReactNode };

/** Where, what and by when: the top of every card about a job. */
export function JobHeading({ job, stopNumber, children }: Props) {
  const summaryOf = useWorkSummary();
  const summary = <Text tone="muted">{summaryOf(job)}</Text>;
  return (
    <Stack gap="xs">
      <Row stacks gap="sm" align="start" justify="between">
        <Row stacks gap="sm" align="start" style={{ flexShrink: 1 }}>
          {stopNumber ? <StopNumber value={stopNumber} /> : null}
          <Text variant="large">{job.yard.line1}</Text>
        </Row>
        <DueChip job={job} />
      </Row>
      {children ? summary : null}
      <Row stacks gap="sm" justify="between">
        {children ?? summary}
        {job.status !== 'scheduled' && <StatusChip status={job.status} />}
      </Row>
    </Stack>
  );
}
