import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { sitesFor } from '../../domain/site';
import { useStaff, useToday } from '../hooks/useClinic';
import type { DoseForm } from '../hooks/useDoseForm';
import { useFormat } from '../hooks/useFormat';
import { ChoiceChips } from '../primitives/Chips';
import { Pair } from '../primitives/layout';
import { Section } from '../primitives/Section';
import { SelectField } from '../primitives/SelectField';
import { TextField } from '../primitives/TextField';
import { DateField } from './DateField';

/** How the dose was given. It appears once the product is known. */
export function DoseFields({ form }: { form: DoseForm }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const staff = useStaff().filter(({ active }) => active);
  const { product, values, errors, change } = form;
  if (!product) return null;
  return (
    <Section title={t('dose.thisDose')}>
      <Pair>
        <TextField
          label={t('field.doseNumber')}
          value={String(values.doseNumber)}
          onChangeText={(doseNumber) => change({ doseNumber })}
          error={errors.doseNumber && t('invalid.doseNumber')}
          keyboardType="number-pad"
          selectTextOnFocus
        />
        <DateField
          label={t('field.date')}
          value={values.date}
          latest={today}
          onChange={(date) => change({ date })}
        />
      </Pair>
      <ChoiceChips
        label={t('field.site')}
        options={sitesFor(values.route)}
        labelOf={(site) => t(`site.${site}`)}
        value={values.site}
        onChange={(site) => change({ site })}
      />
      <Pair>
        <SelectField
          label={t('field.route')}
          options={product.routes}
          labelOf={(route) => t(`route.${route}`)}
          value={values.route}
          onChange={(route) => change({ route })}
        />
        <SelectField
          label={t('field.staffId')}
          options={staff.map(({ id }) => id)}
          labelOf={format.staff}
          value={values.staffId}
          onChange={(staffId) => change({ staffId })}
        />
      </Pair>
    </Section>
  );
}
