import { useIsOnline } from '../../providers/connectivity/useIsOnline';
import { useCommonText } from '../../providers/language/translations/useCommonText';
import { ChoiceRow, type ChoiceProps } from './ChoiceRow';

type Props = ChoiceProps & {
  value: boolean | undefined;
  onChange: (value: boolean) => void;
  /** It saves at once, so it waits for a connection. */
  writes?: boolean;
};

export function Switch({ value, onChange, writes, ...props }: Props) {
  const t = useCommonText();
  const waiting = !useIsOnline() && writes && { disabled: true, description: t('needsConnection') };
  return (
    <ChoiceRow
      role="switch"
      checked={Boolean(value)}
      onPress={() => onChange(!value)}
      {...props}
      {...waiting}
    />
  );
}
