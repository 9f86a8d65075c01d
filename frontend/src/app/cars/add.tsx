import type { ReactElement } from 'react';
import { ConfirmStep } from '../../components/garage/ConfirmStep';
import { PlateStep } from '../../components/garage/PlateStep';
import { useAddCar } from '../../hooks/garage/useAddCar';

export default function AddCarScreen(): ReactElement {
  const adding = useAddCar();
  return adding.found ? <ConfirmStep adding={adding} found={adding.found} /> : <PlateStep adding={adding} />;
}
