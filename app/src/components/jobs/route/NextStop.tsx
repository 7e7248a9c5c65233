import type { Job } from '@lawn/domain/types/order';
import { useRouteText } from '../../../providers/language/translations/useRouteText';
import { useNav } from '../../../providers/navigation/useNav';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { Card } from '../../ui/Card';
import { Touchable } from '../../ui/Touchable';
import { DirectionsButton } from '../DirectionsButton';
import { GateNotes } from '../GateNotes';
import { JobHeading } from '../JobHeading';
import { OnMyWayButton } from '../OnMyWayButton';
import { StartButton } from '../StartButton';

export function NextStop({ job, stopNumber }: { job: Job; stopNumber: number }) {
  const t = useRouteText();
  const nav = useNav();
  const open = () => nav.to('Job', { id: job.id });
  return (
    <Card selected gap="md" role="group" aria-label={t('nextStop')}>
      <Touchable onPress={open}>
        <JobHeading job={job} stopNumber={stopNumber} />
      </Touchable>
      <GateNotes yard={job.yard} />
      <ButtonRow>
        <DirectionsButton to={job.yard} />
        {job.status === 'in_progress' ? (
          <Button size="big" label={t('finishUp')} onPress={open} />
        ) : (
          <StartButton job={job} onStarted={open} />
        )}
      </ButtonRow>
      <OnMyWayButton job={job} />
    </Card>
  );
}
