import type { LimitDuration } from '@corporate-card/core/schemas/card-requests';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '../../ui/SegmentedControl';

const DURATIONS: LimitDuration[] = ['this_month', 'permanent'];

export function LimitDurationControl(props: {
  value: LimitDuration;
  onChange: (duration: LimitDuration) => void;
}) {
  const { t } = useTranslation('cardAdmin');
  const options = DURATIONS.map((value) => ({ value, label: t(`limit.durations.${value}`) }));
  return <SegmentedControl {...props} label={t('limit.duration')} options={options} />;
}
