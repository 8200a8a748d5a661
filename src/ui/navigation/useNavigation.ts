import { useNavigation as useUntypedNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { ClinicRoutes } from './routes';

export function useNavigation(): NativeStackNavigationProp<ClinicRoutes> {
  return useUntypedNavigation<NativeStackNavigationProp<ClinicRoutes>>();
}
