import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { searchProducts } from '../../domain/product';
import { useCatalog } from '../hooks/useClinic';
import { useFormat } from '../hooks/useFormat';
import { Badge } from '../primitives/Badge';
import { Message } from '../primitives/Message';
import { PickerField } from '../primitives/PickerField';
import { RuledCard, RuledRow } from '../primitives/RuledCard';
import { SearchField } from '../primitives/SearchField';
import { Sheet } from '../primitives/Sheet';
import { SearchX } from '../theme/icons';

interface Props {
  /** Empty until one is chosen. The picker then opens by itself. */
  productId: string;
  onChange: (productId: string) => void;
  error?: string;
  /** Shown in the picker, above the search. */
  note?: ReactNode;
}

export function ProductField({ productId, onChange, error, note }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const [open, setOpen] = useState(productId === '');
  return (
    <>
      <PickerField
        label={t('field.productId')}
        value={productId ? format.product(productId) : undefined}
        placeholder={t('common.choose')}
        error={error}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet tall title={t('products.title')} onClose={() => setOpen(false)}>
          {note}
          <ProductSearch
            onPick={(id) => {
              setOpen(false);
              onChange(id);
            }}
          />
        </Sheet>
      )}
    </>
  );
}

function ProductSearch({ onPick }: { onPick: (productId: string) => void }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const [text, setText] = useState('');
  const found = searchProducts(useCatalog().products, text).sort(
    (a, b) =>
      Number(a.withdrawn) - Number(b.withdrawn) || format.named(a).localeCompare(format.named(b)),
  );
  return (
    <>
      <SearchField label={t('products.search')} value={text} onChange={setText} />
      {found.length === 0 ? (
        <Message icon={SearchX} title={t('products.none')} text={t('products.noneText')} />
      ) : (
        <RuledCard>
          {found.map((product) => (
            <RuledRow
              key={product.id}
              title={format.named(product)}
              detail={product.maker}
              end={product.withdrawn && <Badge tone="neutral" label={t('products.withdrawn')} />}
              onPress={() => onPick(product.id)}
            />
          ))}
        </RuledCard>
      )}
    </>
  );
}
