import type { Entry } from '@meters/core';
import { useNavigation } from '@react-navigation/native';

export function useOpenReading(): (entry: Entry) => void {
  const navigation = useNavigation();
  return ({ reading }) => navigation.navigate('MeterHistory', { meterId: reading.meterId, readingId: reading.id });
}
