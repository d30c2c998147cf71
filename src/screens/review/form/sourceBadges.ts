import type { BadgeProps } from '../../../components/Badge';
import type { PropertyValue, ValueSource } from '../../../core/model/property';

type SourceName = ValueSource | 'notFound';

export const SOURCE_BADGES: Record<SourceName, Required<Omit<BadgeProps, 'label'>>> = {
  user: { tone: 'neutral', icon: 'pencil' },
  qr: { tone: 'success', icon: 'qr-code-outline' },
  history: { tone: 'accent', icon: 'time-outline' },
  model: { tone: 'accent', icon: 'sparkles-outline' },
  rules: { tone: 'accent', icon: 'locate-outline' },
  template: { tone: 'neutral', icon: 'reader-outline' },
  notFound: { tone: 'warning', icon: 'alert-circle-outline' },
};

export function getSourceName({ isFound, source }: PropertyValue): SourceName {
  return isFound ? source : 'notFound';
}
