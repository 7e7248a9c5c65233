import RouteIcon from 'lucide-react-native/icons/route';
import { View } from 'react-native';
import { useBoardText } from '../../../providers/language/translations/useBoardText';
import { useFormats } from '../../../providers/language/useFormats';
import { space } from '../../../providers/theme/tokens';
import { Banner } from '../../ui/Banner';
import { ProgressBar } from '../../ui/ProgressBar';
import type { useWatchedReplan } from './useWatchedReplan';

export function ReplanNews({ replan }: { replan: ReturnType<typeof useWatchedReplan> }) {
  const t = useBoardText();
  const formats = useFormats();
  const { wasAsked, isBusy, progressPercent, last: result } = replan;
  if (!wasAsked) return null;
  if (isBusy) {
    return (
      <Banner icon={RouteIcon} title={t('replanning')}>
        <View style={{ marginVertical: space.sm }}>
          <ProgressBar label={t('replanning')} value={progressPercent / 100} />
        </View>
      </Banner>
    );
  }
  if (!result) return null;

  const saved = result.driveMinutesBefore - result.driveMinutesAfter;
  const time = formats.minutes(Math.abs(saved));
  return (
    <View role="status">
      <Banner
        tone="primary"
        title={saved === 0 ? t('savedNothing') : t(saved > 0 ? 'saved' : 'addedDriving', { time })}
        message={t('movedJobs', { moved: result.movedCount, total: result.jobCount })}
      />
    </View>
  );
}
