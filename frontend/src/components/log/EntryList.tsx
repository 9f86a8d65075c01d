import type { LogEntry } from '@chageun/domain/contracts/log';
import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { useLogStatus } from '../../hooks/log/useLogStatus';
import { FLOATING_BUTTON_CLEARANCE } from '../../theme/sizes';
import { openEntry, type LogRow } from '../../utils/logRows';
import { SectionTitle, Text, usePullToRefresh } from '../kit';
import { PinnedDayBand, SpendingDayBand, type PinBand } from './DayBands';
import { EntryRow } from './EntryRow';
import { SyncNotices } from './SyncNotices';

interface EntryListProps {
  rows: readonly LogRow[];
  /** What the rows are of, such as a period and a filter. When it changes, the list goes back to its top. */
  subject: unknown;
  remarkOn: (entry: LogEntry) => string;
  /** The cards that head the list and scroll with it. */
  children: ReactNode;
  /** Replaces the sentence that says the period is empty. */
  empty?: ReactElement | null;
  footer?: ReactNode;
}

const keyOf = ({ key }: LogRow): string => key;
const typeOf = ({ type }: LogRow): string => type;

// A new period replaces the rows, so there is no position among them to hold.
const FREE_POSITION = { disabled: true };

/** Entries under sticky day bands. Only the rows in view are drawn. */
export function EntryList({
  rows,
  subject,
  remarkOn,
  children,
  empty,
  footer,
}: EntryListProps): ReactElement {
  const { t } = useTranslation();
  const { unsent, refresh } = useLogStatus();
  const refreshControl = usePullToRefresh(refresh);
  const list = useRef<FlashListRef<LogRow>>(null);
  const pinBand = useRef<PinBand>(null);
  const scrolled = useRef(false);

  const subjectKey = JSON.stringify(subject);
  useEffect(() => {
    if (scrolled.current) list.current?.scrollToTop({ animated: false });
  }, [subjectKey]);

  const renderRow = useCallback<ListRenderItem<LogRow>>(
    ({ item: row }) => {
      if (row.type === 'otherDates')
        return (
          <View className="px-3 pb-2 pt-1">
            <SectionTitle title={t('log.search.otherDates')} />
          </View>
        );
      if (row.type === 'day') return <SpendingDayBand day={row.day} />;
      const write = unsent.get(row.key);
      return (
        <EntryRow
          entry={row.entry}
          remark={remarkOn(row.entry)}
          unsent={write && (write.refusal ? 'refused' : 'pending')}
          onOpen={openEntry}
        />
      );
    },
    [t, unsent, remarkOn],
  );

  const followScroll = (offset: number): void => {
    scrolled.current = offset > 0;
    const pastCards = offset > (list.current?.getFirstItemOffset() ?? 0);
    pinBand.current?.(pastCards ? (list.current?.getFirstVisibleIndex() ?? -1) : -1);
  };

  return (
    <View className="flex-1">
      <FlashList
        ref={list}
        testID="log-entries"
        data={rows}
        renderItem={renderRow}
        keyExtractor={keyOf}
        getItemType={typeOf}
        onScroll={({ nativeEvent }) => followScroll(nativeEvent.contentOffset.y)}
        scrollEventThrottle={16}
        maintainVisibleContentPosition={FREE_POSITION}
        keyboardShouldPersistTaps="handled"
        onScrollBeginDrag={() => Keyboard.dismiss()}
        refreshControl={refreshControl}
        ListHeaderComponent={
          <View className="gap-3 p-3">
            <SyncNotices />
            {children}
          </View>
        }
        ListEmptyComponent={
          empty === undefined ? (
            <View className="p-4">
              <Text colour="muted" align="center">
                {t('log.empty.period')}
              </Text>
            </View>
          ) : (
            empty
          )
        }
        ListFooterComponent={
          <View className="items-center gap-1 px-3 pt-3" style={{ paddingBottom: FLOATING_BUTTON_CLEARANCE }}>
            {footer}
          </View>
        }
      />
      <PinnedDayBand ref={pinBand} rows={rows} />
    </View>
  );
}
