import { makerName, modelName } from '@chageun/domain/rules/car-names';
import { ModelMatcher } from '@chageun/domain/rules/model-match';
import { type ReactElement, useMemo, useState } from 'react';
import { useFormContext, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { SpecValues } from '../../forms/car';
import { useModels } from '../../hooks/garage/useModels';
import { useLocale } from '../../i18n';
import { fieldErrorText } from '../../i18n/validationText';
import { FormField, IconButton, PickerField } from '../kit';
import { ModelPicker } from './ModelPicker';

/** A form's maker and model: picked from the catalogue, or typed when it does not list them. */
export function ModelField(): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const { control, setValue, clearErrors } = useFormContext<Pick<SpecValues, 'maker' | 'model'>>();
  const { errors } = useFormState({ control });
  const [maker, model] = useWatch({ control, name: ['maker', 'model'] });
  const { data: models } = useModels();
  const listed = useMemo(() => new ModelMatcher(models ?? []), [models]).match(model, maker);
  const [isPicking, setPicking] = useState(false);
  const [choseToType, setChoseToType] = useState(false);
  const hasNoList = models?.length === 0;
  const isTyped = choseToType || hasNoList || (models !== undefined && model !== '' && !listed);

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
          value={
            listed ? `${makerName(listed, locale)} ${modelName(listed, locale)}` : `${maker} ${model}`.trim()
          }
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
