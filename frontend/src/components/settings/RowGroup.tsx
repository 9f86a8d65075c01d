import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Divider, SectionTitle } from '../kit';

/** A card of icon rows, with hairlines that start where the words do. */
export function RowGroup({ title, children }: { title?: string; children: ReactNode }): ReactElement {
  return (
    <View className="gap-2">
      {title !== undefined && <SectionTitle title={title} />}
      <Card style={styles.card}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={index}>
            {index > 0 && (
              <View className="pl-[68px] pr-4">
                <Divider />
              </View>
            )}
            {row}
          </Fragment>
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({ card: { padding: 0, gap: 0, overflow: 'hidden' } });
