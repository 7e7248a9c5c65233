import type { Flag, OrderDetail } from '@lawn/domain/types/order';
import FlagIcon from 'lucide-react-native/icons/flag';
import { useFlagsText } from '../../../providers/language/translations/useFlagsText';
import { useOrderToolsText } from '../../../providers/language/translations/useOrderToolsText';
import { useNav } from '../../../providers/navigation/useNav';
import { space } from '../../../providers/theme/tokens';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Row } from '../../ui/Row';
import { ClearFlagsButton } from './ClearFlagsButton';
import { ConfirmSizeButton } from './ConfirmSizeButton';
import { flagTone } from './flagTone';
import { ImpliedRefund } from './ImpliedRefund';
import { toolsByFlag, toolsFor, type Tool } from './toolsFor';
import { useFlagReason } from './useFlagReason';

type Props = { order: OrderDetail; onTool: (tool: Tool) => void };

function FlagBanner({ order, flag, onTool }: Props & { flag: Flag }) {
  const t = useFlagsText();
  const toolNames = useOrderToolsText();
  const nav = useNav();
  const reasonFor = useFlagReason(order);

  const allowed = toolsFor(order);
  const name = t(`name.${flag}`);
  return (
    <Banner tone={flagTone(flag)} icon={FlagIcon} title={name} message={reasonFor(flag)}>
      {flag === 'late_untick' && <ImpliedRefund order={order} />}
      <Row wrap stacks gap="sm" style={{ marginTop: space.sm }}>
        {toolsByFlag[flag]
          .filter((tool) => allowed.includes(tool))
          .map((tool, index) => (
            <Button
              key={tool}
              writes
              size="small"
              variant={index === 0 ? 'primary' : 'secondary'}
              label={toolNames(`tool.${tool}`)}
              onPress={() => onTool(tool)}
            />
          ))}
        {flag === 'larger_lawn' && <ConfirmSizeButton order={order} />}
        {flag === 'no_mower' && (
          <Button
            size="small"
            variant="secondary"
            label={toolNames('tool.team')}
            onPress={() => nav.to('Team')}
          />
        )}
        <ClearFlagsButton
          size="small"
          variant="quiet"
          label={t('clear')}
          aria-label={t('clearNamed', { flag: name })}
          orders={[{ id: order.id, flags: [flag] }]}
        />
      </Row>
    </Banner>
  );
}

export const OrderFlags = (props: Props) =>
  props.order.flags?.map((flag) => <FlagBanner key={flag} flag={flag} {...props} />);
