import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { createFormat, type Format } from '../text/format';
import { useApp } from './useApp';
import { useCatalog, useInstitution, useStaff, useToday } from './useClinic';

export function useFormat(): Format {
  const { t } = useTranslation();
  const { language } = useApp().phone;
  const { timeZone } = useInstitution();
  const today = useToday();
  const catalog = useCatalog();
  const staff = useStaff();
  return useMemo(
    () => createFormat({ t, language, timeZone, today, catalog, staff }),
    [t, language, timeZone, today, catalog, staff],
  );
}
