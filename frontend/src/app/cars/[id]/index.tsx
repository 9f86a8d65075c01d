import type { ReactElement } from 'react';
import { CarDetail } from '../../../components/garage/CarDetail';
import { CarGate } from '../../../components/garage/CarGate';

export default function CarScreen(): ReactElement {
  return <CarGate>{(vehicle) => <CarDetail key={vehicle.id} vehicle={vehicle} />}</CarGate>;
}
