import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useNavigation } from '../navigation/useNavigation';
import { useToast } from '../primitives/Toast';
import { useClinic } from './useClinic';

export function useOpenTappedPush(): void {
  const navigation = useNavigation();
  const { push } = useClinic();
  const { tapped } = useStore(push);
  useEffect(() => {
    if (!tapped) return;
    // At launch this effect runs before the navigator's own, and the navigator must be ready.
    const timer = setTimeout(() => {
      push.setState({ tapped: null });
      const formIsOpen = navigation.getState().routes.some(({ name }) => name === 'Vaccination');
      if (tapped.kind === 'notice') navigation.navigate('Notice', { noticeId: tapped.noticeId });
      else if (!formIsOpen) navigation.popTo('Tabs', { screen: 'Today' });
    });
    return () => clearTimeout(timer);
  }, [tapped, push, navigation]);
}

export function useTellOfOverruledChanges(): void {
  const { t } = useTranslation();
  const toast = useToast();
  const { overruled } = useClinic().statusChanges;
  const { count } = useStore(overruled);
  useEffect(() => {
    if (count > 0) toast(t('sync.overruled'));
  }, [count, toast, t]);
}
