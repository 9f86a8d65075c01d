import { type ReactElement, useState } from 'react';
import { useFormContext, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { SpecValues } from '../../forms/car';
import { matcherOf, useModels, useModelWording } from '../../hooks/garage/useModels';
import { fieldErrorText } from '../../i18n/validationText';
import { FormField, IconButton, PickerField } from '../kit';
import { ModelPicker } from './ModelPicker';

/** A form's maker and model: picked from the catalogue, or typed when it does not list them. */
export function ModelField(): ReactElement {
  const { t } = useTranslation();
  const worded = useModelWording();
  const { control, setValue, clearErrors } = useFormContext<Pick<SpecValues, 'maker' | 'model'>>();
  const { errors } = useFormState({ control });
  const [maker, model] = useWatch({ control, name: ['maker', 'model'] });
  const { data: models } = useModels();
  const isUnlisted = models !== undefined && model !== '' && !matcherOf(models).match(model, maker);
  const [isPicking, setPicking] = useState(false);
  const [choseToType, setChoseToType] = useState(false);
  const hasNoList = models?.length === 0;
  const isTyped = choseToType || hasNoList || isUnlisted;

  function write(names: { maker: string; model: string }, byHand: boolean): void {
    setValue('maker', names.maker, { shouldDirty: true });
    setValue('model', names.model, { shouldDirty: true });
    clearErrors(['maker', 'model']);
    setChoseToType(byHand);
  }

  return (
    <>
      {isTyped ? (
        <View className="flex-row gap-2.5">
          <View className="w-[36%]">
            <FormField control={control} name="maker" label={t('garage.field.maker')} />
          </View>
          <FormField
            fill
            control={control}
            name="model"
            label={t('garage.field.model')}
            autoCorrect={false}
            onFocus={() => setChoseToType(true)}
            suffix={
              !hasNoList && (
                <IconButton
                  icon="magnify"
                  label={t('garage.models.fromList')}
                  onPress={() => setPicking(true)}
                />
              )
            }
          />
        </View>
      ) : (
        <PickerField
          label={t('garage.field.model')}
          placeholder={t('garage.models.title')}
          value={worded(`${maker} ${model}`)}
          error={fieldErrorText(errors.model?.message ?? errors.maker?.message)}
          onPress={() => setPicking(true)}
        />
      )}
      <ModelPicker
        open={isPicking}
        onClose={() => setPicking(false)}
        onChoose={(chosen) => write({ maker: chosen.maker, model: chosen.name }, false)}
        otherwise={{
          label: t('garage.models.unlisted'),
          onPress: (typed) => write(isTyped ? { maker, model } : { maker: '', model: typed }, true),
        }}
      />
    </>
  );
}
