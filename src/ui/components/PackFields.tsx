import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { uniqueBy } from '../../domain/uniqueBy';
import type { DoseForm } from '../hooks/useDoseForm';
import { useLatestDoses } from '../hooks/useRecords';
import { ChoiceChips } from '../primitives/Chips';
import { Pair } from '../primitives/layout';
import { LATIN_KEYBOARD, TextField } from '../primitives/TextField';
import { DateField } from './DateField';

const MOST_RECENT_LOTS = 4;

/** Lot and expiry by hand, with the product's recent lots one tap away. */
export function PackFields({ form }: { form: DoseForm }): ReactNode {
  const { t } = useTranslation();
  const { values, errors, change } = form;
  const ofProduct = useLatestDoses().filter(({ productId }) => productId === values.productId);
  const recent = uniqueBy(ofProduct, ({ lot }) => lot).slice(0, MOST_RECENT_LOTS);
  return (
    <>
      {recent.length > 0 && (
        <ChoiceChips
          label={t('dose.recentLots')}
          options={recent.map(({ lot }) => lot)}
          labelOf={(lot) => lot}
          value={values.lot}
          onChange={(lot) =>
            change({ lot, expiry: recent.find((pack) => pack.lot === lot)?.expiry })
          }
        />
      )}
      <Pair>
        <TextField
          label={t('field.lot')}
          value={values.lot}
          onChangeText={(lot) => change({ lot })}
          error={errors.lot && t('invalid.lot')}
          keyboardType={LATIN_KEYBOARD}
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <DateField
          label={t('field.expiry')}
          value={values.expiry}
          onChange={(expiry) => change({ expiry })}
          error={errors.expiry && t('invalid.date')}
        />
      </Pair>
    </>
  );
}
