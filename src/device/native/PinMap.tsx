import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import MapView, { type LatLng, Marker, PROVIDER_GOOGLE } from 'react-native-maps';
import { fromLatLng, toLatLng } from '../portable/coordinates';
import type { PinMapProps } from '../types';

const NEIGHBOURHOOD = { latitudeDelta: 0.03, longitudeDelta: 0.03 };

export function PinMap({ center, pin, onPin, label, dark, style }: PinMapProps) {
  const map = useRef<MapView>(null);
  const [ready, setReady] = useState(false);
  const { lat, lng } = center;

  useEffect(() => {
    if (ready) {
      map.current?.animateCamera({ center: toLatLng({ lat, lng }) });
    }
  }, [ready, lat, lng]);

  const movePin = (event: { nativeEvent: { coordinate: LatLng } }) =>
    onPin?.(fromLatLng(event.nativeEvent.coordinate));

  return (
    <View style={style}>
      <MapView
        ref={map}
        provider={PROVIDER_GOOGLE}
        initialRegion={{ ...toLatLng(center), ...NEIGHBOURHOOD }}
        userInterfaceStyle={dark ? 'dark' : 'light'}
        onMapReady={() => setReady(true)}
        onPress={movePin}
        // A tap on a named place, such as a mall, does not count as a tap on the map.
        onPoiClick={movePin}
        toolbarEnabled={false}
        accessibilityLabel={label}
        style={StyleSheet.absoluteFill}
      >
        {pin && <Marker coordinate={toLatLng(pin)} draggable={!!onPin} onDragEnd={movePin} />}
      </MapView>
    </View>
  );
}
