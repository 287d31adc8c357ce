import { SegmentedTabs } from '../../components/ui';
import { useFormat } from '../../hooks/useFormat';

export function PackViewTabs({ isBuilding, onChange }) {
  const { t } = useFormat();
  return (
    <SegmentedTabs
      options={['catalog', 'builder'].map((value) => ({ value, label: t(`packs.${value}`) }))}
      value={isBuilding ? 'builder' : 'catalog'}
      onChange={onChange}
    />
  );
}
