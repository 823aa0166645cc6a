import type { LatLng, Region } from 'react-native-maps';
import { type Camera, type Frame, pointUnder } from '../geometry/camera';
import { type Point, toPlace, toPoint } from '../geometry/plane';

export function toLatLng(point: Point): LatLng {
  const { lat, lng } = toPlace(point);
  return { latitude: lat, longitude: lng };
}

/** What the camera sees above the frame's covered bottom, where Google's map ends. */
export function toRegion(camera: Camera, { width, height, bottom }: Frame): Region {
  const northWest = toPlace(pointUnder(camera, { x: -width / 2, y: -height / 2 }));
  const southEast = toPlace(pointUnder(camera, { x: width / 2, y: height / 2 - bottom }));
  return {
    ...toLatLng(pointUnder(camera, { x: 0, y: -bottom / 2 })),
    latitudeDelta: northWest.lat - southEast.lat,
    longitudeDelta: southEast.lng - northWest.lng,
  };
}

export function toCamera({ latitude: lat, longitude: lng, longitudeDelta }: Region, { width, bottom }: Frame): Camera {
  const { x, y } = toPoint({ lat, lng });
  const scale = width / (toPoint({ lat, lng: lng + longitudeDelta }).x - x);
  return { x, y: y + bottom / 2 / scale, scale };
}
