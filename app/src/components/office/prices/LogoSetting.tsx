import { useOwnersText } from '../../../providers/language/translations/useOwnersText';
import { useBrand, useRemoveLogo, useSetLogo } from '../../../providers/queries/useBrand';
import { pickFile } from '../../../services/pickFile';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { CompanyLogo } from '../../ui/CompanyLogo';
import { Note } from '../../ui/Note';
import { Row } from '../../ui/Row';

export function LogoSetting() {
  const t = useOwnersText();
  const { logo } = useBrand();
  const save = useSetLogo();
  const remove = useRemoveLogo();
  const choose = async () => {
    const file = await pickFile();
    if (file) save.mutate(file.content);
  };
  return (
    <Card gap="md" role="region" aria-label={t('logo')}>
      <Row wrap stacks gap="sm">
        {logo && <CompanyLogo logo={logo} size={48} />}
        <Button
          writes
          variant="secondary"
          size="small"
          label={t(logo ? 'changeLogo' : 'addLogo')}
          busy={save.isPending}
          onPress={() => void choose()}
        />
        {logo && (
          <Button
            writes
            variant="quiet"
            size="small"
            label={t('removeLogo')}
            busy={remove.isPending}
            onPress={() => remove.mutate()}
          />
        )}
      </Row>
      <Note>{t('logoHint')}</Note>
    </Card>
  );
}
