/** Maps of the mainland use GCJ-02, which is about 500 m from the WGS-84 of the API. */
import gcoord from 'gcoord';

import type { Coordinates } from '@/api/schema';

export function convertToGcj02({ longitude, latitude }: Coordinates): Coordinates {
  const converted = gcoord.transform<[number, number]>([longitude, latitude], gcoord.WGS84, gcoord.GCJ02);
  return { longitude: converted[0], latitude: converted[1] };
}

export function convertToWgs84({ longitude, latitude }: Coordinates): Coordinates {
  const converted = gcoord.transform<[number, number]>([longitude, latitude], gcoord.GCJ02, gcoord.WGS84);
  return { longitude: converted[0], latitude: converted[1] };
}
