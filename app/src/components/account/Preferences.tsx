import { useAccountText } from '../../providers/language/translations/useAccountText';
import { useLanguage } from '../../providers/language/useLanguage';
import { useUpdateMe } from '../../providers/queries/useAccount';
import { useUser } from '../../providers/session/useUser';
import { Card } from '../ui/Card';
import { ListGroup } from '../ui/ListGroup';
import { Segmented } from '../ui/Segmented';
import { Switch } from '../ui/Switch';

const choices = ['system', 'en', 'es'] as const;

export function Preferences() {
  const t = useAccountText();
  const { role, notify } = useUser();
  const { choice, choose } = useLanguage();
  const update = useUpdateMe();
  return (
    <>
      {/* Staff are sent nothing that could be silenced. */}
      {role === 'homeowner' && (
        <ListGroup>
          <Switch
            writes
            label={t('notifications')}
            description={t('notificationsHint')}
            value={update.isPending ? update.variables.notify : notify}
            onChange={(isOn) => update.mutate({ notify: isOn })}
          />
        </ListGroup>
      )}
      <Card>
        <Segmented
          label={t('language')}
          value={choice}
          onChange={choose}
          options={choices.map((value) => ({ value, label: t(`language.${value}`) }))}
        />
      </Card>
    </>
  );
}
