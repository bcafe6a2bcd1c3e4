import type { LocationService } from '#ports/LocationService.ts';

export function createLocationService(): LocationService {
  return {};
}
