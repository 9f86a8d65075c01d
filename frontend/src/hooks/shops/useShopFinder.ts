import {
  type District,
  type FoundShops,
  type Position,
  type Trade,
  tradeSchema,
  USUAL_RADIUS_KM,
  WIDEST_RADIUS_KM,
} from '@chageun/domain/contracts/shops';
import { tradesOf } from '@chageun/domain/rules/trades';
import { keepPreviousData, skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { updateProfile } from '../../data/auth';
import { fetchDistricts, findShops, shopKeys } from '../../data/shops';
import { device } from '../../device';
import { toast } from '../../stores/feedback';
import { districtName } from '../../utils/shopWords';
import { useSettled } from '../common/useSettled';
import { useUser } from '../common/useUser';
import { errandParams, useErrand } from './useErrand';

export const RADII_KM = [3, USUAL_RADIUS_KM, 30, WIDEST_RADIUS_KM];
const POSITION_FRESH_MS = 5 * 60_000;

interface TradeFilter {
  trades: Trade[];
  /** Those that the errand asks for come first. */
  tradeChoices: Trade[];
  toggleTrade: (trade: Trade) => void;
  clearTrades: () => void;
  openShop: (id: string) => void;
}

export interface ShopFinder extends TradeFilter {
  typed: string;
  setTyped: (typed: string) => void;
  chooseDistrict: (district: District) => void;
  locate: () => Promise<void>;
  /** Null in a search by district. */
  origin: Position | null;
  radiusKm: number;
  setRadiusKm: (km: number) => void;
  found: UseQueryResult<FoundShops>;
  /** Why districts are offered in place of shops. */
  needsDistrict: 'refused' | 'lost' | 'unclear' | null;
  suggestions: UseQueryResult<District[]>;
}

function useTradeFilter(): TradeFilter {
  const errand = useErrand();
  const asked = tradesOf(errand.services);
  // The tab stays mounted, so a choice is kept only until the next errand arrives.
  const errandKey = JSON.stringify(errand);
  const [choice, setChoice] = useState({ errandKey, trades: asked });
  const trades = choice.errandKey === errandKey ? choice.trades : asked;
  return {
    trades,
    tradeChoices: [...new Set([...asked, ...tradeSchema.options])],
    toggleTrade: (trade) =>
      setChoice({
        errandKey,
        trades: trades.includes(trade) ? trades.filter((kept) => kept !== trade) : [...trades, trade],
      }),
    clearTrades: () => setChoice({ errandKey, trades: [] }),
    openShop(id) {
      const services = [...errand.services, ...trades.filter((trade) => !asked.includes(trade))];
      router.push({ pathname: `/shop/${id}`, params: errandParams({ ...errand, services }) });
    },
  };
}

export function useShopFinder(): ShopFinder {
  const { t } = useTranslation();
  const remembered = useUser().district;
  const filter = useTradeFilter();
  const [radiusKm, setRadiusKm] = useState(USUAL_RADIUS_KM);
  // A chosen district is shown in the owner's language and asked for by its exact name.
  const [entry, setEntry] = useState<{ shown: string; asked: string } | null>(null);
  const { data: whereabouts, refetch: findAgain } = useQuery({
    queryKey: ['whereabouts'],
    queryFn: () => device().location.find(),
    networkMode: 'always',
    // After a refusal only the button asks again.
    staleTime: ({ state }) => (state.data === 'refused' ? Infinity : POSITION_FRESH_MS),
  });
  const trouble = typeof whereabouts === 'string' ? whereabouts : null;
  const district = (useSettled(entry)?.asked ?? (trouble && remembered) ?? '').trim();
  const origin = typeof whereabouts === 'object' && !district ? whereabouts : null;

  const place = origin ? { ...origin, radiusKm } : district && { district };
  const search = place ? { ...place, trades: filter.trades } : null;
  const found = useQuery({
    queryKey: shopKeys.found(search),
    queryFn: search ? () => findShops(search) : skipToken,
    placeholderData: keepPreviousData,
  });
  const meanings = found.data?.districts;
  const meant = district && meanings?.length === 1 ? meanings[0] : undefined;
  const needsDistrict = district ? (meanings && !meant ? 'unclear' : null) : trouble;
  const suggestions = useQuery({
    queryKey: shopKeys.districts(district),
    queryFn: () => fetchDistricts(district),
    enabled: needsDistrict !== null,
    placeholderData: keepPreviousData,
  });

  const toRemember = trouble && entry && !found.isPlaceholderData ? meant?.name : undefined;
  useEffect(() => {
    // If this fails, the only cost is typing the district again next time.
    if (toRemember) updateProfile({ district: toRemember }).catch(() => undefined);
  }, [toRemember]);

  return {
    ...filter,
    typed: entry?.shown ?? (meant ? districtName(meant) : district),
    setTyped: (typed) => setEntry({ shown: typed, asked: typed }),
    chooseDistrict: (chosen) => setEntry({ shown: districtName(chosen), asked: chosen.name }),
    async locate() {
      const { data } = await findAgain();
      if (typeof data === 'string') toast.info(t(`shops.locating.${data}`));
      else setEntry(null);
    },
    origin,
    radiusKm,
    setRadiusKm,
    found,
    needsDistrict,
    suggestions,
  };
}
