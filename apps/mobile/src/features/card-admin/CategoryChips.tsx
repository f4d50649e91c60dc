import { CATEGORIES, type Category } from '@corporate-card/core/categories';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../ui/Chip';
import { Panel } from '../../ui/Group';

interface CategoryChipsProps {
  value: Category[];
  onChange: (categories: Category[]) => void;
}

export function CategoryChips({ value, onChange }: CategoryChipsProps) {
  const { t } = useTranslation('ui');

  function toggleCategory(toggledCategory: Category) {
    const selection = new Set(value);
    if (selection.has(toggledCategory)) selection.delete(toggledCategory);
    else selection.add(toggledCategory);
    onChange(CATEGORIES.filter((category) => selection.has(category)));
  }

  return (
    <Panel>
      <View style={styles.chips}>
        {CATEGORIES.map((category) => (
          <Chip
            key={category}
            label={t(`categories.${category}`)}
            isOnSurface
            isSelected={value.includes(category)}
            onPress={() => toggleCategory(category)}
          />
        ))}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({ chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 } });
