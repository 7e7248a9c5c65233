import type { ServiceCode } from '@lawn/domain/types/price';
import { useDomainText } from './translations/useDomainText';
import { useFormats } from './useFormats';

/** "Mowing, edging and blowing" */
export function useServiceNames() {
  const names = useDomainText();
  const formats = useFormats();
  return (services: ServiceCode[]) =>
    formats.list(
      services.map((code, index) =>
        index === 0 ? names(`service.${code}`) : names(`service.${code}`).toLowerCase(),
      ),
    );
}
