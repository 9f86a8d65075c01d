import type { ReactElement } from 'react';
import { CarForm } from '../../../components/garage/CarForm';
import { CarGate } from '../../../components/garage/CarGate';

export default function EditCarScreen(): ReactElement {
  return <CarGate>{(vehicle) => <CarForm key={vehicle.id} car={vehicle} />}</CarGate>;
}
