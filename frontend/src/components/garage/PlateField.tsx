import { PLATE_REGIONS, PLATE_SYLLABLES, withRegion, withSyllable } from '@chageun/domain/rules/plate';
import { type ReactElement, useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { PlateValues } from '../../forms/car';
import { Button, FormField, IconButton, Sheet, Text, type Tile, TileGrid } from '../kit';

interface PlateFieldProps {
  /** Makes it the screen's one large field, which Enter submits. */
  onSubmit?: () => void;
}

const asTile = (value: string): Tile<string> => ({ value, label: value });

/** The text is never tidied while it is typed, which would break Hangul composition. */
export function PlateField({ onSubmit }: PlateFieldProps): ReactElement {
  const { t } = useTranslation();
  const { control, setValue, clearErrors } = useFormContext<PlateValues>();
  const typed = useWatch({ control, name: 'plate' });
  const [isPicking, setPicking] = useState(false);
  const picker = {
    icon: 'keyboard-outline',
    label: t('garage.plate.pick'),
    onPress: () => setPicking(true),
  } as const;
  const write = (plate: string): void => {
    setValue('plate', plate, { shouldDirty: true });
    clearErrors('plate');
    setPicking(false);
  };
  return (
    <View className="gap-1">
      <FormField
        control={control}
        name="plate"
        label={t('garage.plate.label')}
        placeholder={t('garage.plate.example')}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        maxLength={30}
        {...(onSubmit
          ? {
              large: true,
              autoFocus: true,
              enterKeyHint: 'search',
              onSubmitEditing: onSubmit,
              style: { textAlign: 'center', letterSpacing: 2 },
            }
          : { suffix: <IconButton {...picker} /> })}
      />
      {onSubmit && <Button small kind="text" {...picker} />}
      <Sheet title={t('garage.plate.letters')} open={isPicking} onClose={() => setPicking(false)}>
        <TileGrid
          label={t('garage.plate.letters')}
          columns={5}
          tiles={PLATE_SYLLABLES.map(asTile)}
          chosen={null}
          onChoose={(syllable) => write(withSyllable(typed, syllable))}
        />
        <Text variant="strong">{t('garage.plate.regions')}</Text>
        <TileGrid
          label={t('garage.plate.regions')}
          columns={5}
          tiles={PLATE_REGIONS.map(asTile)}
          chosen={typed.trim().slice(0, 2)}
          onChoose={(region) => write(withRegion(typed, region))}
        />
      </Sheet>
    </View>
  );
}
