import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { DoseDetails } from '../../domain/record';
import { useFormat } from '../hooks/useFormat';
import { FactRow, RuledCard } from '../primitives/RuledCard';

interface Props {
  dose: DoseDetails;
  fields: readonly (keyof DoseDetails)[];
  /** Further rows. */
  children?: ReactNode;
}

export function DoseFacts({ dose, fields, children }: Props): ReactNode {
  const { t } = useTranslation();
  const words = useFormat().dose(dose);
  return (
    <RuledCard>
      {fields.map((field) => (
        <FactRow key={field} label={t(`field.${field}`)} value={words[field] ?? ''} />
      ))}
      {children}
    </RuledCard>
  );
}
