import { useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { Marker } from 'react-native-maps';
import { brand, useTheme } from '../theme';

/** `markers` are `{id, label, coordinate}`. The user may pan away; a new `region` moves the map. */
export function StoreMap({ markers, region, showsPosition, onSelect }) {
  const { scheme } = useTheme();
  const mapRef = useRef(null);
  const [isReady, setIsReady] = useState(false);
  const { latitude, longitude, latitudeDelta, longitudeDelta } = region;

  useEffect(() => {
    if (isReady) {
      mapRef.current.animateToRegion({ latitude, longitude, latitudeDelta, longitudeDelta });
    }
  }, [isReady, latitude, longitude, latitudeDelta, longitudeDelta]);

  return (
    <MapView
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      initialRegion={region}
      userInterfaceStyle={scheme}
      showsUserLocation={showsPosition}
      showsMyLocationButton={false}
      toolbarEnabled={false}
      pitchEnabled={false}
      rotateEnabled={false}
      onMapReady={() => setIsReady(true)}
    >
      {markers.map(({ id, label, coordinate }) => (
        <Marker
          key={id}
          coordinate={coordinate}
          pinColor={brand.orange}
          accessibilityLabel={label}
          onPress={() => onSelect(id)}
        />
      ))}
    </MapView>
  );
}
