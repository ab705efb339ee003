import type { Bounds } from "./geography.ts";

/** WGS84 bounding boxes with their islands, rounded outward. */
export const BOUNDS_BY_SIDO: Partial<Record<string, Bounds>> = {
  서울특별시: { south: 37.41, west: 126.75, north: 37.72, east: 127.2 },
  부산광역시: { south: 34.87, west: 128.73, north: 35.4, east: 129.32 },
  대구광역시: { south: 35.59, west: 128.34, north: 36.34, east: 128.92 },
  인천광역시: { south: 36.85, west: 124.59, north: 38, east: 126.8 },
  전남광주통합특별시: { south: 33.9, west: 125.05, north: 35.51, east: 127.92 },
  대전광역시: { south: 36.17, west: 127.23, north: 36.51, east: 127.57 },
  울산광역시: { south: 35.31, west: 128.96, north: 35.74, east: 129.48 },
  세종특별자치시: { south: 36.39, west: 127.11, north: 36.75, east: 127.43 },
  경기도: { south: 36.88, west: 126.35, north: 38.31, east: 127.87 },
  강원특별자치도: { south: 37.01, west: 127.07, north: 38.63, east: 129.38 },
  충청북도: { south: 36, west: 127.26, north: 37.27, east: 128.67 },
  충청남도: { south: 35.96, west: 125.5, north: 37.1, east: 127.65 },
  전북특별자치도: { south: 35.28, west: 125.95, north: 36.17, east: 127.93 },
  경상북도: { south: 35.55, west: 127.78, north: 37.57, east: 131.89 },
  경상남도: { south: 34.47, west: 127.55, north: 35.92, east: 129.24 },
  제주특별자치도: { south: 33.1, west: 126.1, north: 34.03, east: 126.99 },
};
