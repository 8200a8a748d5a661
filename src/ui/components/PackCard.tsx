import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { productById, type Route } from '../../domain/product';
import type { Pack } from '../../domain/record';
import { useCatalog } from '../hooks/useClinic';
import { useFormat } from '../hooks/useFormat';
import { ListCard } from '../primitives/ListCard';
import { Droplet, Syringe, Wind, type Icon } from '../theme/icons';

export function routeIcon(route: Route | undefined): Icon {
  if (route === 'oral') return Droplet;
  return route === 'nasal' ? Wind : Syringe;
}

interface Props {
  pack: Pack;
  end?: ReactNode;
  onPress?: () => void;
}

export function PackCard({ pack, ...card }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const product = productById(useCatalog().products, pack.productId);
  return (
    <ListCard
      {...card}
      icon={routeIcon(product?.route)}
      title={format.product(pack.productId)}
      detail={t('dose.pack', { lot: pack.lot, expiry: format.day(pack.expiry) })}
    />
  );
}
