import { type QuestionCategory, questionCategorySchema } from '@chageun/domain/contracts/symptoms';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TileGrid } from '../kit';
import { TROUBLE_ICON } from './looks';

interface CategoryTilesProps {
  label: string;
  chosen: QuestionCategory | null;
  onChoose: (category: QuestionCategory) => void;
}

export function CategoryTiles(props: CategoryTilesProps): ReactElement {
  const { t } = useTranslation();
  const tiles = questionCategorySchema.options.map((value) => ({
    value,
    label: t(`questions.category.${value}`),
    icon: TROUBLE_ICON[value],
  }));
  return <TileGrid tiles={tiles} {...props} />;
}
