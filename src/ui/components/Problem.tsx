import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { RefusalReason } from '../../domain/refusal';
import { Banner } from '../primitives/Banner';

/** Why something failed and what to do. Renders nothing without a reason. */
export function Problem({ reason }: { reason: RefusalReason | null }): ReactNode {
  const { t } = useTranslation();
  return reason && <Banner tone="error" title={t(`refusal.${reason}`)} />;
}
