import type { Position } from '@chageun/domain/contracts/shops';
import { middleOf } from '@chageun/domain/rules/geography';
import Constants from 'expo-constants';
import { type ReactElement, useEffect, useMemo, useRef } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, { Marker, type Region } from 'react-native-maps';
import type { StreetMap, StreetMapProps } from './streetMap.types';

const MARGIN = 1.3;
const CLOSEST_DEGREES = 0.01;

function regionAround(places: readonly Position[]): Region {
  const middle = middleOf(places);
  const span = (axis: keyof Position): number =>
    Math.max(CLOSEST_DEGREES, ...places.map((place) => 2 * MARGIN * Math.abs(place[axis] - middle[axis])));
  return {
    latitude: middle.lat,
    longitude: middle.lng,
    latitudeDelta: span('lat'),
    longitudeDelta: span('lng'),
  };
}

function PhoneMap({ shops, origin, chosenId, onChoose, drawPin }: StreetMapProps): ReactElement {
  const map = useRef<MapView>(null);
  const region = useMemo(() => regionAround(origin ? [origin, ...shops] : shops), [origin, shops]);
  useEffect(() => map.current?.animateToRegion(region), [region]);

  return (
    <MapView
      ref={map}
      style={StyleSheet.absoluteFill}
      initialRegion={region}
      showsUserLocation={origin !== null}
      showsMyLocationButton={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
    >
      {shops.map(({ id, name, lat, lng }, index) => (
        <Marker
          key={id}
          accessibilityLabel={name}
          coordinate={{ latitude: lat, longitude: lng }}
          anchor={{ x: 0.5, y: 0.5 }}
          zIndex={id === chosenId ? 1 : 0}
          onPress={() => onChoose(id)}
        >
          {drawPin(index + 1, id === chosenId)}
        </Marker>
      ))}
    </MapView>
  );
}

// Android's map crashes the app when it mounts with no key.
const canMount = Platform.OS !== 'android' || Constants.expoConfig?.extra?.hasAndroidMapKey === true;

export const streetMap: StreetMap | null = canMount ? { View: PhoneMap } : null;
