import { useLocalSearchParams } from 'expo-router';

export interface Errand {
  vehicleId: string | undefined;
  /** Service item keys, trades or a shop's services. */
  services: string[];
}

/** The car and work that an answer, a due item or a quote sent the owner here with. */
export function useErrand(): Errand {
  const { vehicleId, services = '' } = useLocalSearchParams<{ vehicleId?: string; services?: string }>();
  return { vehicleId, services: services.split(',').filter(Boolean) };
}

export function errandParams({ vehicleId, services }: Errand): Record<string, string> {
  return { ...(vehicleId && { vehicleId }), ...(services.length > 0 && { services: services.join() }) };
}
