import type { Job } from '@lawn/domain/types/order';
import type { ReactNode } from 'react';
import { useLayout } from '../../providers/theme/useLayout';
import { Row } from '../ui/Row';
import { Stack } from '../ui/Stack';
import { StatusChip } from '../ui/StatusChip';
import { Text } from '../ui/Text';
import { DueChip } from './DueChip';
import { useWorkSummary } from './useWorkSummary';

type Props = { job: Job; stopNumber?: number; children?: ReactNode };

/** Where, what and by when: the top of every card about a job. */
export function JobHeading({ job, stopNumber, children }: Props) {
  const { isLargeText } = useLayout();
  const summaryOf = useWorkSummary();
  return (
    <Row stacks align="start" justify="between">
      <Stack grow gap={2}>
        <Text variant="large">{stopNumber ? `${stopNumber} · ${job.yard.line1}` : job.yard.line1}</Text>
        <Text tone="muted">{summaryOf(job)}</Text>
        {children}
      </Stack>
      <Stack gap="xs" align={isLargeText ? 'flex-start' : 'flex-end'}>
        <DueChip job={job} />
        {job.status !== 'scheduled' && <StatusChip status={job.status} />}
      </Stack>
    </Row>
  );
}
