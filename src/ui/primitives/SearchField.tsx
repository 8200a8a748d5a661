import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Search, X } from '../theme/icons';
import { IconButton } from './IconButton';
import { InputBar } from './InputBar';

interface Props {
  label: string;
  value: string;
  onChange: (text: string) => void;
  autoFocus?: boolean;
}

export function SearchField({ label, value, onChange, autoFocus }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <InputBar
      icon={Search}
      label={label}
      value={value}
      onChangeText={onChange}
      autoFocus={autoFocus}
      returnKeyType="search"
      maxLength={100}
    >
      {value !== '' && (
        <IconButton bare icon={X} label={t('common.clear')} onPress={() => onChange('')} />
      )}
    </InputBar>
  );
}
