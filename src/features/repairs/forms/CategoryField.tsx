import { REPAIR_CATEGORIES } from '@lintel/domain';
import type { FieldValues } from 'react-hook-form';

import { ChoiceTile } from '@/components/ChoiceTile';
import { Field } from '@/components/form/Field';
import { type FieldBinding, useField } from '@/components/form/useField';
import { Column, Row } from '@/components/Stack';
import { useTranslate } from '@/hooks/useTranslate';

import { CATEGORY_APPEARANCES } from '../repairAppearance';

const CATEGORY_ROWS = [REPAIR_CATEGORIES.slice(0, 3), REPAIR_CATEGORIES.slice(3)];

export function CategoryField<Values extends FieldValues, Output>(binding: FieldBinding<Values, Output>) {
  const t = useTranslate();
  const { value, setValue, error } = useField(binding);
  const label = t('repairs.field.category');
  return (
    <Field label={label} error={error && t('repairs.categoryRequired')}>
      <Column gap="sm" role="radiogroup" aria-label={label}>
        {CATEGORY_ROWS.map((categories, rowIndex) => (
          <Row key={rowIndex} gap="sm" align="stretch">
            {categories.map((category) => (
              <ChoiceTile
                key={category}
                role="radio"
                icon={CATEGORY_APPEARANCES[category].icon}
                label={t(`repairs.category.${category}`)}
                isSelected={category === value}
                onPress={() => setValue(category)}
              />
            ))}
          </Row>
        ))}
      </Column>
    </Field>
  );
}
