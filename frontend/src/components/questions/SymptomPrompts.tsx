import { onsetSchema } from '@chageun/domain/contracts/symptoms';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { AskFormState } from '../../hooks/questions/useAskForm';
import { LAMP_GLOW } from '../../theme/dashboard';
import { PALETTES } from '../../theme/palette';
import { PaletteContext } from '../../theme/usePalette';
import { Chip, ChipRow, SectionTitle, TileGrid } from '../kit';
import { LAMP_LOOK } from './looks';

function toggled<Value>(chosen: readonly Value[], value: Value): Value[] {
  return chosen.includes(value) ? chosen.filter((other) => other !== value) : [...chosen, value];
}

export function LampPicker({ form: { draft, edit, prompts } }: { form: AskFormState }): ReactElement | null {
  const { t } = useTranslation();
  const [unfolded, setUnfolded] = useState(false);
  if (prompts.lamps.length === 0) return null;
  if (!unfolded && draft.category !== 'warning_light' && draft.lamps.length === 0) {
    return (
      <ChipRow>
        <Chip
          icon="engine-outline"
          trailingIcon="chevron-down"
          label={t('questions.ask.alsoLamp')}
          onPress={() => setUnfolded(true)}
        />
      </ChipRow>
    );
  }
  return (
    <>
      <SectionTitle title={t('questions.ask.lamps')} />
      <PaletteContext value={PALETTES.dark}>
        <TileGrid
          label={t('questions.ask.lamps')}
          columns={4}
          tiles={prompts.lamps.map((lamp) => ({
            value: lamp,
            label: t(`questions.lamp.${lamp}`),
            icon: LAMP_LOOK[lamp].icon,
            tint: LAMP_GLOW[LAMP_LOOK[lamp].tone],
          }))}
          chosen={draft.lamps}
          onChoose={(lamp) => edit({ lamps: toggled(draft.lamps, lamp) })}
        />
      </PaletteContext>
    </>
  );
}

export function TimingPrompts({ form: { draft, edit, prompts } }: { form: AskFormState }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <SectionTitle title={t('questions.ask.when')} />
      <ChipRow>
        {prompts.occasions.map((occasion) => (
          <Chip
            key={occasion}
            label={t(`questions.occasion.${occasion}`)}
            chosen={draft.occasions.includes(occasion)}
            onPress={() => edit({ occasions: toggled(draft.occasions, occasion) })}
          />
        ))}
      </ChipRow>
      <SectionTitle title={t('questions.ask.since')} />
      <ChipRow>
        {onsetSchema.options.map((onset) => (
          <Chip
            key={onset}
            label={t(`questions.onset.${onset}`)}
            chosen={draft.onset === onset}
            onPress={() => edit({ onset: draft.onset === onset ? null : onset })}
          />
        ))}
      </ChipRow>
    </>
  );
}
