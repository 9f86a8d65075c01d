import { useState, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Chip, ChipRow, ListRow, Pill, SectionTitle, Sheet, Text } from '../../frontend/src/components/kit';
import { authorisedSource } from '../../frontend/src/data/client';
import { useOptionalUser } from '../../frontend/src/hooks/common/useUser';
import { toast } from '../../frontend/src/stores/feedback';
import { loadCamera } from './devDevice';
import { signInAs, usePanel } from './usePanel';

export function DevPanel(): ReactElement | null {
  const [open, setOpen] = useState(false);
  const { top } = useSafeAreaInsets();
  const { panel, freshCode } = usePanel();
  const user = useOptionalUser();
  if (!panel) return null;
  return (
    <>
      <Pressable
        role="button"
        aria-label="Dev panel"
        hitSlop={10}
        onPress={() => setOpen(true)}
        style={{ position: 'absolute', top: top - 5, alignSelf: 'center', transform: [{ scale: 0.85 }] }}
      >
        <Pill tone="chosen" label={freshCode && !user ? `dev · code ${freshCode}` : 'dev'} />
      </Pressable>
      <Sheet title="Dev panel" open={open} onClose={() => setOpen(false)}>
        <SectionTitle title="Sign in as" />
        <View>
          {panel.logins.map(({ identifier, about }) => (
            <ListRow
              key={identifier}
              flush
              chevron
              title={identifier}
              detail={about}
              onPress={() => {
                setOpen(false);
                signInAs(identifier).catch(toast.failure);
              }}
            />
          ))}
        </View>
        <SectionTitle title="Invented receipts" />
        <ChipRow>
          {panel.receipts.map(({ name, url }) => (
            <Chip
              key={name}
              icon="receipt-text-outline"
              label={name}
              onPress={() => {
                setOpen(false);
                loadCamera(authorisedSource(url).uri);
                toast.info(`The next photo that you take or choose will be ${name}.`);
              }}
            />
          ))}
        </ChipRow>
        <SectionTitle title="Sample plates" />
        {panel.plates.map(({ plate, about }) => (
          <Text key={plate} selectable variant="small">{`${plate}   ${about}`}</Text>
        ))}
        <SectionTitle title="Codes and pushes" />
        {panel.messages.length === 0 && <Text variant="small">Nothing has been sent yet.</Text>}
        {panel.messages.slice(0, 10).map(({ kind, to, text }, index) => (
          <Text key={index} selectable variant="small">{`${kind} to ${to}\n${text}`}</Text>
        ))}
      </Sheet>
    </>
  );
}
